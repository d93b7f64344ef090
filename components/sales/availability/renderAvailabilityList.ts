import { formatProductName } from '@/components/crop';
import { t } from '@/i18n';
import type { Formatter } from '@/i18n/format';
import type { AvailabilityList } from '@/services/api';
import { getWeekNumber } from '@/utils/dates';
import { html, renderDocument, type Html } from '@/utils/html';
import { joinParts } from '@/utils/text';

/** More weeks than this do not fit the width of A4, and continue in another table. */
const WEEKS_PER_TABLE = 8;
const STYLES = `
  table { font-size: 9pt; } table + table { break-before: page; }
  th, td { padding: 1.5mm; } .number { white-space: nowrap; } small { display: block; font-weight: normal; }`;

function renderTable({ weeks, rows }: AvailabilityList, firstIndex: number, format: Formatter): Html {
  const endIndex = firstIndex + WEEKS_PER_TABLE;
  const weekCells = weeks.slice(firstIndex, endIndex).map((week) => {
    const label = t('sales.shortWeek', { number: getWeekNumber(week) });
    return html`<th class="number">${label}<small>${format.formatWeekStart(week)}</small></th>`;
  });
  const productRows = rows.map(({ product, quantities }) => {
    const cells = quantities
      .slice(firstIndex, endIndex)
      .map((qty) => html`<td class="number">${qty > 0 ? format.formatNumber(qty) : '–'}</td>`);
    return html`<tr>
      <td>
        ${formatProductName(product)}<small class="muted">${joinParts(product.botanicalName, product.sku)}</small>
      </td>
      ${cells}
    </tr>`;
  });
  return html`<table>
    <thead>
      <tr>
        <th>${t('sales.product')}</th>
        ${weekCells}
      </tr>
    </thead>
    <tbody>
      ${productRows}
    </tbody>
  </table>`;
}

export function renderAvailabilityList(list: AvailabilityList, organizationName: string, format: Formatter): Html {
  const title = t('sales.list.title');
  const tables = list.weeks.map((_, index) => index % WEEKS_PER_TABLE === 0 && renderTable(list, index, format));
  const body = html`<h1>${joinParts(organizationName, title)}</h1>
    <p class="muted">${t('sales.list.note', { date: format.formatDate(list.date, 'full') })}</p>
    ${tables}`;
  return renderDocument(title, body, STYLES);
}
