/** Label stock. Lengths are millimetres; a roll is a page that holds one label. */
export interface LabelFormat {
  isRoll: boolean;
  labelWidth: number;
  labelHeight: number;
  columnCount: number;
  rowCount: number;
  columnGap: number;
}

const A4_MILLIMETRES = { width: 210, height: 297 };
const POINTS_PER_MILLIMETRE = 72 / 25.4;
const ROLL = { isRoll: true, columnCount: 1, rowCount: 1, columnGap: 0 };

export const labelFormats = {
  // The common 21-up and 8-up sheets, whose labels are centred on the page.
  smallSheet: { isRoll: false, labelWidth: 63.5, labelHeight: 38.1, columnCount: 3, rowCount: 7, columnGap: 2.5 },
  largeSheet: { isRoll: false, labelWidth: 99.1, labelHeight: 67.7, columnCount: 2, rowCount: 4, columnGap: 2.5 },
  smallRoll: { ...ROLL, labelWidth: 89, labelHeight: 36 },
  largeRoll: { ...ROLL, labelWidth: 102, labelHeight: 51 },
} satisfies Record<string, LabelFormat>;

export type LabelFormatName = keyof typeof labelFormats;

export function countLabelsPerPage(format: LabelFormat): number {
  return format.columnCount * format.rowCount;
}

export function getPageMillimetres(format: LabelFormat) {
  return format.isRoll ? { width: format.labelWidth, height: format.labelHeight } : A4_MILLIMETRES;
}

export function getPagePoints(format: LabelFormat) {
  const { width, height } = getPageMillimetres(format);
  return { width: Math.round(width * POINTS_PER_MILLIMETRE), height: Math.round(height * POINTS_PER_MILLIMETRE) };
}
