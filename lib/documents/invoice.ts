import type { TFunction } from 'i18next';
import type { Printable } from '@/lib/device/print-page';
import { html, type Markup } from './html';
import type { InvoiceText } from './invoice-text';
import { figureRow, onLetterhead } from './letterhead';
import { paginate, rowHeight, textHeight } from './pages';
import { joinDetails } from './wording';

/** In characters. */
const WIDTHS = { page: 95, half: 42 };

const COLUMNS = ['qty', 'unitPrice', 'amount'] as const;
const TAX_COLUMNS = ['taxAdded', 'total'] as const;

interface Row {
  height: number;
  isCharge: boolean;
  markup: Markup;
}

export function invoiceDocument(t: TFunction, text: InvoiceText, logo: string | undefined): Printable {
  const { business, title, replaced, customer, particulars, lines } = text;
  const columns = [...COLUMNS, ...(text.addsTax ? TAX_COLUMNS : [])].map((name) => {
    const heading = t(`invoices.columns.${name}`);
    return { name, heading, width: lines.reduce((most, line) => Math.max(most, line[name].length), heading.length) };
  });
  const description = columns.reduce((left, { width }) => left - width - 2, WIDTHS.page);
  const rows: Row[] = [
    ...lines.map((line) => ({
      height: rowHeight([line.title, line.details], Math.max(description, 10)),
      isCharge: true,
      markup: html`<tr>
        <td>
          ${line.title}
          <p class="muted">${line.details}</p>
        </td>
        ${columns.map(({ name }) => html`<td class="figure">${line[name]}</td>`)}
      </tr>`,
    })),
    ...text.figures.map(({ label, value, strong }) => ({
      height: rowHeight([label], WIDTHS.half),
      isCharge: false,
      markup: figureRow(label, value, strong),
    })),
  ];
  const notices = [replaced, text.warning].flatMap((notice) => notice ?? []);
  const letterhead = Math.max(
    textHeight([business.name, business.address, business.taxId], WIDTHS.half) + (logo ? 70 : 0),
    textHeight([title, title, ...text.references], WIDTHS.half),
  );
  const pages = paginate(rows, {
    first: 180 + letterhead + textHeight([customer, ...particulars, ...notices], WIDTHS.page),
    later: 120,
  });

  const tablesOf = (page: Row[]): Markup => {
    const rowsOf = (isCharge: boolean): Markup[] =>
      page.flatMap((row) => (row.isCharge === isCharge ? row.markup : []));
    return html`${
        rowsOf(true).length > 0 &&
        html`<table>
          <tr>
            <th>${t('folio.charge.description')}</th>
            ${columns.map(({ heading }) => html`<th class="figure">${heading}</th>`)}
          </tr>
          ${rowsOf(true)}
        </table>`
      }
      <table class="totals">
        ${rowsOf(false)}
      </table>`;
  };
  const pageNumber = (page: number): string => t('invoices.page', { page, pages: pages.length });
  const body = html`${notices.map((notice) => html`<section class="strong">${notice}</section>`)}
    <section>
      <p class="muted">${t('invoices.billedTo')}</p>
      <h2>${customer}</h2>
      ${particulars.map((line) => html`<p class="muted">${line}</p>`)}
    </section>
    ${pages.map(
      (page, index) =>
        html`${index > 0 && html`<p class="muted" style="break-before: page">${joinDetails(title, pageNumber(index + 1), replaced)}</p>`}
        ${tablesOf(page)}`,
    )}`;
  const references = [...text.references, ...(pages.length > 1 ? [pageNumber(1)] : [])];
  return { name: `${title}.pdf`, html: onLetterhead({ t }, { business, logo, title, references, body }) };
}
