// Letters with a stroke have no Unicode decomposition.
const STROKED_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd' };

/** Lowers the case and removes accents. */
export function normalizeSearchText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[łøđ]/g, (letter) => STROKED_LETTERS[letter] ?? letter);
}

export function splitSearchWords(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Keeps the items whose text contains every word of the query, in any order. */
export function filterBySearch<Item>(items: readonly Item[], query: string, getText: (item: Item) => string): Item[] {
  const words = splitSearchWords(query);
  return items.filter((item) => {
    const text = normalizeSearchText(getText(item));
    return words.every((word) => text.includes(word));
  });
}

export function getFirstName(displayName: string): string {
  return displayName.trim().split(/\s+/)[0] ?? '';
}

export function getInitials(displayName: string): string {
  const firstLetters = displayName
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return [firstLetters[0], ...firstLetters.slice(1).slice(-1)].join('').toUpperCase();
}

/** Joins the parts that are present with a middle dot. */
export function joinParts(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Parses a typed number with a decimal comma or point. Returns undefined for blank text and NaN for other text. */
export function parseDecimal(text: string): number | undefined {
  const trimmed = text.trim();
  if (trimmed === '') return undefined;
  // Three digits after the separator could be a thousands group, so at most two decimals are accepted.
  return /^-?(\d+[.,]?\d{0,2}|[.,]\d{1,2})$/.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}
