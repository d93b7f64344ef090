export interface TextBlock {
  kind: 'heading' | 'bullet' | 'step' | 'warning' | 'paragraph';
  text: string;
  /** A step's number, as its author typed it. */
  number?: string;
}

const MARKER_PATTERN = /^(#{1,3}|[-*•!]|\d{1,2}[.)])\s+(.+)$/;

function parseLine(line: string): TextBlock {
  const [, marker, text] = MARKER_PATTERN.exec(line) ?? [];
  if (!marker || !text) return { kind: 'paragraph', text: line };
  if (marker.startsWith('#')) return { kind: 'heading', text };
  if (marker === '!') return { kind: 'warning', text };
  return /^\d/.test(marker) ? { kind: 'step', text, number: marker.slice(0, -1) } : { kind: 'bullet', text };
}

/** Returns one block for each line that has text. Only a marker at the start of a line has a meaning. */
export function parseTextBlocks(source: string): TextBlock[] {
  return source
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean)
    .map(parseLine);
}

/** Returns the text without markers or headings, for a preview. */
export function getPreviewText(source: string): string {
  return parseTextBlocks(source)
    .flatMap(({ kind, text }) => (kind === 'heading' ? [] : text))
    .join(' ');
}
