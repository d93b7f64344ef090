import type { Page } from '@playwright/test';

/**
 * Scales the type classes as a phone's text size setting does, and returns the style element to remove afterwards.
 * Icons have inline sizes, and keep them. A Text with a lower limit declares it in its test id.
 */
export async function addFontScaleStyle(page: Page, fontScale: number) {
  const content = await page.evaluate((scale) => {
    const scaledRules = [...document.styleSheets]
      .flatMap((styleSheet) => [...styleSheet.cssRules].map((rule) => rule.cssText))
      .filter((rule) => /^\.(text|leading)-/.test(rule))
      .map((rule) => rule.replace(/: ([\d.]+(?:px|rem))/g, `: calc($1 * var(--font-scale, ${scale}))`));
    const limitRules = [1, 1.1, 1.2].map(
      (limit) => `[data-testid="max-font-scale-${limit}"] { --font-scale: ${Math.min(limit, scale)} }`,
    );
    return [...scaledRules, ...limitRules].join('\n');
  }, fontScale);
  return page.addStyleTag({ content });
}

/**
 * Lists words of the screen in front that are split over two lines, leave the screen or overflow an enclosing box.
 * Text that `numberOfLines` shortens is checked only for split words, and a scroller ends the search on its axis.
 */
export function listTextLayoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const TOLERANCE_PX = 2;
    // A longer run of letters and digits is a code or an address, which may break anywhere.
    const WORD_PATTERN = /(?<![\p{L}\d])[\p{L}\d]{1,20}(?![\p{L}\d])/gu;

    function isTruncated(textElement: Element): boolean {
      const { webkitLineClamp, textOverflow } = getComputedStyle(textElement);
      return webkitLineClamp !== 'none' || textOverflow === 'ellipsis';
    }

    function findOverflow(word: DOMRect, textElement: Element): string | undefined {
      let checksVertically = true;
      for (let box = textElement.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY, position } = getComputedStyle(box);
        if (overflowX === 'auto' || overflowX === 'scroll') return undefined;
        if (overflowY === 'auto' || overflowY === 'scroll') checksVertically = false;
        const { left, right, top, bottom, width } = box.getBoundingClientRect();
        if (width === 0) continue;
        if (word.left < left - TOLERANCE_PX || word.right > right + TOLERANCE_PX) return 'overflows sideways';
        if (checksVertically && (word.top < top - TOLERANCE_PX || word.bottom > bottom + TOLERANCE_PX)) {
          return 'overflows vertically';
        }
        // A badge or a modal is positioned outside its parent on purpose.
        if (position === 'absolute' || position === 'fixed') return undefined;
      }
      return undefined;
    }

    const root = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
    const faults = new Set<string>();
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const textElement = node.parentElement?.closest('[dir=auto]');
      if (!textElement?.checkVisibility() || textElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(WORD_PATTERN)) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const [bounds, ...otherBounds] = [...range.getClientRects()].filter(({ width }) => width > 0);
        if (!bounds) continue;
        const isSplit = otherBounds.some(({ top }) => top > bounds.top + TOLERANCE_PX);
        const fault = isSplit ? 'is split' : !isTruncated(textElement) && findOverflow(bounds, textElement);
        if (fault) faults.add(`"${word}" ${fault} in "${textElement.textContent.slice(0, 60)}"`);
      }
    }
    return [...faults];
  });
}
