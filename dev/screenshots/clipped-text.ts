import type { Locator } from 'playwright-core';

const TOLERANCE_PX = 1;

interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

interface TextLayout {
  text: string;
  bounds: Bounds;
  /** The ancestors that clip their content, innermost first. */
  containers: (Bounds & { isScrollable: boolean })[];
  isTruncated: boolean;
  hasBrokenWord: boolean;
}

/** Runs inside the page, so it can call no other function of this file. */
function measureTexts(root: Element): TextLayout[] {
  const layouts: TextLayout[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement!;
    const text = node.textContent ?? '';
    if (!/[\p{L}\d]/u.test(text) || element.matches('textarea') || !element.checkVisibility()) {
      continue;
    }

    const containers: TextLayout['containers'] = [];
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowY } = getComputedStyle(parent);
      if (overflowY === 'visible') continue;
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      containers.push({ left, right, top, bottom, isScrollable: overflowY !== 'hidden' });
    }

    // Glyphs can be wider than their element, and a font's own height can exceed the line's.
    range.selectNodeContents(node);
    const { left, right } = range.getBoundingClientRect();
    const { top, bottom } = element.getBoundingClientRect();
    layouts.push({
      text,
      bounds: { left, right, top, bottom },
      containers,
      isTruncated:
        getComputedStyle(element).overflowY !== 'visible' &&
        (element.scrollWidth > element.clientWidth ||
          element.scrollHeight - element.clientHeight >=
            parseFloat(getComputedStyle(element).fontSize)),
      hasBrokenWord: [...text.matchAll(/[\p{L}\d]+/gu)].some((word) => {
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return new Set([...range.getClientRects()].map((rect) => rect.top)).size > 1;
      }),
    });
  }
  return layouts;
}

function isOutsideContainer({ bounds, containers }: TextLayout): boolean {
  let canScroll = false;
  return containers.some((container) => {
    canScroll ||= container.isScrollable;
    const horizontalPx = Math.max(container.left - bounds.left, bounds.right - container.right);
    const verticalPx = Math.max(container.top - bounds.top, bounds.bottom - container.bottom);
    return horizontalPx > TOLERANCE_PX || (!canScroll && verticalPx > TOLERANCE_PX);
  });
}

function formatClipping(layout: TextLayout): string | null {
  if (layout.isTruncated) return `"${layout.text}" is truncated`;
  if (layout.hasBrokenWord) return `"${layout.text}" breaks inside a word`;
  return isOutsideContainer(layout) ? `"${layout.text}" overflows its container` : null;
}

/** Describes each text under `root` that cannot be read whole, even by scrolling. */
export async function findClippedText(root: Locator): Promise<string[]> {
  const layouts = await root.evaluate(measureTexts);
  return layouts.flatMap((layout) => formatClipping(layout) ?? []);
}
