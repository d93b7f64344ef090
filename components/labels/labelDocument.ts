import { formatLabelPayload } from '@/components/crop';
import { html, renderDocument, renderQrCode, type Html } from '@/utils/html';

import { countLabelsPerPage, getPageMillimetres, type LabelFormat } from './formats';

export interface Label {
  type: 'batch' | 'location';
  id: string;
  /** What a person can type when the QR code is unreadable. */
  code: string;
  /** A batch's product, or a location's name. */
  title: string;
  /** A batch's size, or a location's area. */
  detail?: string;
}

export interface LabelJob {
  orgId: string;
  labels: readonly Label[];
  format: LabelFormat;
  copyCount: number;
  /** Positions to leave empty on a first sheet that is partly used. */
  usedCount: number;
}

const LONG_CODE_LENGTH = 10;

export function getQrText(orgId: string, { type, id }: Label): string {
  return formatLabelPayload({ orgId, kind: type, id });
}

function renderLabel(orgId: string, label: Label): Html {
  return html`<div class="label">
    ${renderQrCode(getQrText(orgId, label))}
    <div class="text">
      <div class="title">${label.title}</div>
      <div class="detail">${label.detail}</div>
      <div class="code ${label.code.length > LONG_CODE_LENGTH && 'long'}">${label.code}</div>
    </div>
  </div>`;
}

function buildStyles(format: LabelFormat): string {
  const { labelWidth, labelHeight, columnCount, rowCount, columnGap } = format;
  const page = getPageMillimetres(format);
  const qrSize = Math.min(labelHeight - 4, labelWidth * 0.45);
  // The page element is 1 mm short, because one that fills the paper exactly can spill onto a blank page.
  return `
    @page { size: ${page.width}mm ${page.height}mm; margin: 0; }
    .page { display: grid; grid-template-columns: repeat(${columnCount}, ${labelWidth}mm); grid-auto-rows: ${labelHeight}mm;
      column-gap: ${columnGap}mm; justify-content: center; width: ${page.width}mm; height: ${page.height - 1}mm;
      padding-top: ${(page.height - rowCount * labelHeight) / 2}mm; overflow: hidden; }
    .page + .page { break-before: page; }
    .label { display: flex; align-items: center; gap: 1mm; padding: 2mm 3mm 2mm 1mm; overflow: hidden;
      font-size: ${(qrSize / 8.5).toFixed(2)}mm; line-height: 1.2; }
    .label .qr { flex: none; width: ${qrSize}mm; }
    .text { min-width: 0; overflow-wrap: anywhere; }
    .title { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 3; overflow: hidden; font-weight: 700; }
    .detail { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
    .code { margin-top: 0.3em; font: 700 1.3em/1.1 ui-monospace, Menlo, monospace; }
    .code.long { font-size: 0.8em; }`;
}

export function countPages({ labels, format, copyCount, usedCount }: LabelJob): number {
  return Math.ceil((usedCount + labels.length * copyCount) / countLabelsPerPage(format));
}

export function renderLabelDocument(title: string, job: LabelJob): Html {
  const cells = [
    ...Array<Html>(job.usedCount).fill(html`<div></div>`),
    ...job.labels.flatMap((label) => Array<Html>(job.copyCount).fill(renderLabel(job.orgId, label))),
  ];
  const cellCount = countLabelsPerPage(job.format);
  const pages = Array.from(
    { length: countPages(job) },
    (_, index) => html`<div class="page">${cells.slice(index * cellCount, (index + 1) * cellCount)}</div>`,
  );
  return renderDocument(title, html`${pages}`, buildStyles(job.format));
}
