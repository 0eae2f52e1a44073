import type { Property } from '@/lib/domain/records/property';
import { LIGHT } from '@/lib/theme/colors';
import { Markup, html } from './html';
import type { Words } from './wording';

const { text, border, tones } = LIGHT;

const STYLE = new Markup(`<style>
  body { margin: 0; font: 13px/1.5 -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; color: ${text}; overflow-wrap: anywhere; }
  header { display: flex; justify-content: space-between; gap: 32px; padding-bottom: 16px; border-bottom: 2px solid ${tones.brand.ink}; }
  header img { max-width: 160px; max-height: 64px; }
  h1, h2, p { margin: 0; }
  h1 { font-size: 22px; color: ${tones.brand.ink}; }
  h2 { font-size: 17px; }
  section { margin-top: 20px; }
  table { width: 100%; margin-top: 20px; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 7px 0 7px 12px; border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; }
  th:first-child, td:first-child { width: 100%; padding-left: 0; }
  .figure { text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
  .muted { color: ${tones.neutral.ink}; white-space: pre-line; }
  .totals { width: 60%; margin-left: auto; break-inside: avoid; }
  .references { max-width: 50%; flex-shrink: 0; text-align: right; }
  .strong { font-size: 15px; font-weight: 700; }
</style>`);

export type Business = Pick<Property, 'name' | 'address' | 'taxId'>;

interface Letter {
  business: Business;
  /** A data URI: iOS prints no other kind of image. */
  logo?: string;
  title: string;
  /** Lines under the title, such as a number and a date. */
  references: string[];
  body: Markup;
}

/** A printable page under the business's details. */
export function onLetterhead({ t }: Pick<Words, 't'>, { business, logo, title, references, body }: Letter): string {
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <header>
          <div>
            ${!!logo && html`<img src="${logo}" alt="" />`}
            <h2>${business.name}</h2>
            <p class="muted">${business.address}</p>
            <p class="muted">${business.taxId && t('receipt.taxId', { taxId: business.taxId })}</p>
          </div>
          <div class="references">
            <h1>${title}</h1>
            ${references.map((reference) => html`<p class="muted">${reference}</p>`)}
          </div>
        </header>
        ${body}
      </body>
    </html>`.source;
}

/** A table row with a label and its value opposite. */
export function figureRow(label: string, value: string, strong = false): Markup {
  return html`<tr class="${strong && 'strong'}">
    <td>${label}</td>
    <td class="figure">${value}</td>
  </tr>`;
}
