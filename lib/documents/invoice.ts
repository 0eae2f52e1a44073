import type { TFunction } from 'i18next';
import type { Printable } from '@/lib/device/print-page';
import { html } from './html';
import type { InvoiceText } from './invoice-text';
import { figureRow, onLetterhead } from './letterhead';

export function invoiceDocument(t: TFunction, text: InvoiceText, logo: string | undefined): Printable {
  const { business, title, references } = text;
  const rows = text.lines.map(
    (line) =>
      html`<tr>
        <td>
          ${line.title}
          <p class="muted">${line.details}</p>
        </td>
        <td class="figure">${line.net}</td>
        <td class="figure">${line.tax}</td>
        <td class="figure">${line.total}</td>
      </tr>`,
  );
  const body = html`<section>
      <p class="muted">${t('invoices.billedTo')}</p>
      <h2>${text.guest}</h2>
      <p class="muted">${text.stay}</p>
    </section>
    <table>
      <thead>
        <tr>
          <th>${t('folio.charge.description')}</th>
          <th class="figure">${t('invoices.net')}</th>
          <th class="figure">${t('folio.tax')}</th>
          <th class="figure">${t('common.amount')}</th>
        </tr>
      </thead>
      ${rows}
    </table>
    <table class="totals">
      ${text.figures.map(({ label, value, strong }) => figureRow(label, value, strong))}
    </table>
    ${text.warning !== undefined && html`<section>${text.warning}</section>`}`;
  return { name: `${title}.pdf`, html: onLetterhead({ t }, { business, logo, title, references, body }) };
}
