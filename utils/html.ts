import { create as createQrCode } from 'qrcode';

/** Markup that is safe to insert. Only this module creates it. */
export interface Html {
  readonly markup: string;
}

type HtmlValue = Html | string | number | false | null | undefined | readonly HtmlValue[];

const QUIET_ZONE_SIZE = 4;

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return '';
  if (typeof value !== 'object')
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  return 'markup' in value ? value.markup : value.map(renderValue).join('');
}

/** A template tag that escapes every inserted string, so that users' text stays text. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: literals.map((literal, index) => literal + renderValue(values[index])).join('') };
}

/** Returns the side length and SVG path of a QR code, quiet zone included. */
export function buildQrPath(text: string): { size: number; path: string } {
  const { size, data } = createQrCode(text).modules;
  const squares = Array.from(data, (isDark, index) =>
    isDark ? `M${(index % size) + QUIET_ZONE_SIZE} ${Math.floor(index / size) + QUIET_ZONE_SIZE}h1v1h-1z` : '',
  );
  return { size: size + 2 * QUIET_ZONE_SIZE, path: squares.join('') };
}

/** Returns a QR code that fills the width of its parent. */
export function renderQrCode(text: string): Html {
  const { size, path } = buildQrPath(text);
  return html`<svg class="qr" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges"><path d="${path}" /></svg>`;
}

const BASE_STYLES = `
  @page { size: A4; margin: 15mm; }
  * { box-sizing: border-box; }
  body { margin: 0; color: #070707; font: 11pt/1.4 Inter, system-ui, sans-serif; }
  h1 { margin: 0 0 2mm; font-size: 20pt; }
  h2 { margin: 7mm 0 2mm; font-size: 13pt; }
  table { width: 100%; margin-top: 4mm; border-collapse: collapse; }
  th, td { padding: 2mm; border-bottom: 0.2mm solid #D5D5D5; text-align: left; vertical-align: top; }
  th { color: #5B616B; font-size: 9pt; }
  tr { break-inside: avoid; }
  .number { text-align: right; font-variant-numeric: tabular-nums; }
  .muted { color: #5B616B; }
  .qr { display: block; width: 100%; background: #fff; }`;

/** Returns a printable A4 document. `styles` is CSS written in the source, never users' text. */
export function renderDocument(title: string, body: Html, styles = ''): Html {
  const styleElement: Html = { markup: `<style>${BASE_STYLES}${styles}</style>` };
  return html`<!doctype html>
    <html>
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styleElement}
      </head>
      <body>
        ${body}
      </body>
    </html>`;
}
