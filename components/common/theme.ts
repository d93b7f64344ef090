import colors from './colors.json';

export { colors };
export type ColorName = keyof typeof colors;

/** A meaning, shown as a dark colour on a soft one. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'illustration' | 'neutral';

export const tones: Record<Tone, { color: ColorName; background: string }> = {
  success: { color: 'success', background: 'bg-success-soft' },
  warning: { color: 'warning', background: 'bg-warning-soft' },
  danger: { color: 'danger', background: 'bg-danger-soft' },
  info: { color: 'info', background: 'bg-info-soft' },
  illustration: { color: 'illustration', background: 'bg-illustration-soft' },
  neutral: { color: 'muted', background: 'bg-field' },
};

const decorativeTones: Tone[] = ['illustration', 'success', 'warning', 'info'];

/** Returns the same decorative tone for the same text. */
export function pickTone(text: string): Tone {
  const checksum = [...text].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return decorativeTones[checksum % decorativeTones.length] ?? 'illustration';
}

export const cardShadow = { boxShadow: '0 2px 6px rgba(0, 0, 0, 0.05)' };
export const TAB_BAR_HEIGHT = 64;
