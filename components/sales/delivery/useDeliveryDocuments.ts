import { useTranslation } from 'react-i18next';

import { useFormat, useServices, useToday } from '@/components/common';
import { useDescribeRestriction, useProducts } from '@/components/crop';
import type { DeliveryNote, PickingLine } from '@/services/api';
import { useProfile } from '@/store';
import { getDateInZone } from '@/utils/dates';
import { html, renderDocument, type Html } from '@/utils/html';
import { joinParts } from '@/utils/text';

import { sumQuantities } from '../QuantityRow';
import type { DeliveryTerms } from './DeliveryHeading';

interface DeliveryDocument {
  title: string;
  date: string;
  terms: DeliveryTerms;
  headings: string[];
  rows: { cells: string[]; qty: number; warning?: string }[];
  signatureLabel: string;
}

const STYLES = `
  .warned td { border-bottom: none; }
  .warning td { padding-top: 0; font-weight: bold; }
  .total td { font-weight: bold; border-bottom: none; }
  .signature { width: 80mm; margin-top: 28mm; padding-top: 2mm; border-top: 0.2mm solid; break-inside: avoid; }`;

/** Shares a delivery's picking list and delivery notes as PDF. */
export function useDeliveryDocuments() {
  const { t } = useTranslation();
  const { documents } = useServices().adapters;
  const { organization } = useProfile();
  const { formatDate, formatNumber, formatTime, formatWeek, timeZone } = useFormat();
  const { getProductName } = useProducts();
  const describeRestriction = useDescribeRestriction();
  const today = useToday();
  // "Tomorrow" would go out of date on paper.
  const formatInstant = (instant: string) =>
    `${formatDate(getDateInZone(instant, timeZone), 'weekdayShort')} ${formatTime(instant)}`;

  function renderBody({ title, date, terms, headings, rows, signatureLabel }: DeliveryDocument): Html {
    const reference = terms.reference && `${t('sales.reference')} ${terms.reference}`;
    const tableRows = rows.map(
      ({ cells, qty, warning }) =>
        html`<tr class="${warning && 'warned'}">
            ${cells.map((cell) => html`<td>${cell}</td>`)}
            <td class="number">${formatNumber(qty)}</td>
          </tr>
          ${
            warning &&
            html`<tr class="warning">
              <td></td>
              <td colspan="${cells.length}">${warning}</td>
            </tr>`
          }`,
    );
    return html`<p class="muted">${joinParts(organization.name, formatDate(date, 'full'))}</p>
      <h1>${title}</h1>
      <h2>${terms.customerName}</h2>
      <p>${joinParts(formatWeek(terms.week), reference)}</p>
      <table>
        <thead>
          <tr>
            ${headings.map((heading) => html`<th>${heading}</th>`)}
            <th class="number">${t('common.quantity')}</th>
          </tr>
        </thead>
        <tbody>
          ${tableRows}
          <tr class="total">
            <td colspan="${headings.length}">${t('sales.documents.total')}</td>
            <td class="number">${formatNumber(sumQuantities(rows.map((row) => row.qty)))}</td>
          </tr>
        </tbody>
      </table>
      <p class="signature muted">${signatureLabel}</p>`;
  }

  const shareDocument = (document: DeliveryDocument) =>
    documents.sharePdf(
      renderDocument(document.title, renderBody(document), STYLES),
      `${document.title} ${document.terms.customerName}.pdf`,
    );

  return {
    sharePickingList: (terms: DeliveryTerms, lines: PickingLine[]) =>
      shareDocument({
        title: t('sales.delivery.pickingList'),
        date: today,
        terms,
        headings: ['', t('sales.documents.location'), t('sales.documents.batch'), t('sales.product')],
        rows: lines.map(({ locationId, locationCode, locationName, batchCode, productId, qty }) => ({
          cells: ['☐', joinParts(locationCode, locationName), batchCode, getProductName(productId)],
          qty,
          warning: describeRestriction(locationId, formatInstant),
        })),
        signatureLabel: t('sales.documents.pickedBy'),
      }),
    shareDeliveryNote: (note: DeliveryNote) =>
      shareDocument({
        title: t('sales.dispatch.note', { number: note.number }),
        date: getDateInZone(note.at, timeZone),
        terms: note,
        headings: [t('sales.product'), t('sales.documents.batch')],
        rows: note.lines.map(({ productId, batchCode, qty }) => ({
          cells: [getProductName(productId), batchCode],
          qty,
        })),
        signatureLabel: t('sales.documents.receivedBy'),
      }),
  };
}
