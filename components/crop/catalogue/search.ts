import type { Batch, Location, Product, SearchBatchesApiArg } from '@/services/api';
import { normalizeSearchText, splitSearchWords } from '@/utils/text';

export type BatchFilter = Pick<SearchBatchesApiArg, 'q' | 'productId' | 'locationId' | 'stage' | 'sownFrom' | 'sownTo'>;

/** The server stores plain apostrophes, and phone keyboards type either kind. */
const replaceApostrophes = (text: string) => text.replaceAll('’', "'");

/** As on the server, a shorter word matches only the start of a word: the 4 of "tunnel 4" does not find B-2416. */
const MIN_INFIX_LENGTH = 3;

/** One pass over strings that the server has already normalized. */
export function filterBatches(batches: readonly Batch[], filter: BatchFilter): Batch[] {
  const { productId, locationId, stage, sownFrom, sownTo } = filter;
  const words = splitSearchWords(replaceApostrophes(filter.q ?? ''));
  const patterns = words.map((word) => (word.length < MIN_INFIX_LENGTH ? ` ${word}` : word));
  return batches.filter((batch) => {
    if (productId && batch.productId !== productId) return false;
    if (locationId && batch.locationId !== locationId) return false;
    if (stage && batch.stage !== stage) return false;
    if (sownFrom && !(batch.sownOn && batch.sownOn >= sownFrom)) return false;
    if (sownTo && !(batch.sownOn && batch.sownOn <= sownTo)) return false;
    // An index loop allocates no iterator per batch.
    for (let index = 0; index < words.length; index++) {
      if (batch.searchText.includes(patterns[index]!)) continue;
      if (words[index]!.length >= MIN_INFIX_LENGTH || !batch.searchText.startsWith(words[index]!)) return false;
    }
    return true;
  });
}

/** Stands in for the server's searchText until a move or split has been sent. */
export function buildSearchText(code: string, product?: Product, location?: Location): string {
  const parts = [
    code,
    product?.name,
    product?.size,
    product?.botanicalName,
    product?.sku,
    location?.name,
    location?.code,
  ];
  return replaceApostrophes(normalizeSearchText(parts.filter(Boolean).join(' ')));
}
