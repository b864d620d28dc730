/**
 * Runs in the page, after `emulateAndroidText`. Returns a description of each clipped, broken,
 * overlapping or undersized text, and of each control smaller than `minTargetSize`.
 */
export function findLayoutProblems(minTargetSize: number): string[] {
  const TOLERANCE_PX = 2;
  const MIN_FONT_SIZE_PX = 13;
  const CONTROL_SELECTOR =
    'button, input, [role=button], [role=radio], [role=tab], [role=switch], [role=link]';

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const findVisible = (selector: string) =>
    [...root.querySelectorAll<HTMLElement>(selector)].filter(
      (element) =>
        element.checkVisibility({ opacityProperty: true }) &&
        !element.closest('[aria-hidden="true"]'),
    );

  function listAncestors(element: Element): HTMLElement[] {
    return element.parentElement
      ? [element.parentElement, ...listAncestors(element.parentElement)]
      : [];
  }

  const isScrollView = (element: Element) => getComputedStyle(element).overflowY === 'auto';

  /** Returns the line boxes of each match of `wordPattern`. */
  function measureWords(element: HTMLElement, wordPattern: RegExp) {
    const textNodes = [element, ...element.querySelectorAll('*')]
      .flatMap((parent) => [...parent.childNodes])
      .filter((node) => node instanceof Text);
    return textNodes.flatMap((node) =>
      [...node.data.matchAll(wordPattern)].map((word) => {
        const range = document.createRange();
        range.setStart(node, word.index);
        range.setEnd(node, word.index + word[0].length);
        return [...range.getClientRects()];
      }),
    );
  }

  /** The horizontal extent of the glyphs, and the vertical extent of their lines. */
  function measureText(element: HTMLElement) {
    const box = element.getBoundingClientRect();
    if (element.dataset.text === 'truncatable') return box;
    // Measured by word, because the space at a line break hangs outside the line.
    const glyphBoxes = measureWords(element, /\S+/g).flat();
    const left = Math.min(box.right, ...glyphBoxes.map((glyphs) => glyphs.left));
    const right = Math.max(left, ...glyphBoxes.map((glyphs) => glyphs.right));
    return new DOMRect(left, box.y, right - left, box.height);
  }

  function isTruncated(element: HTMLElement) {
    const { overflowY, fontSize } = getComputedStyle(element);
    const isTooTall = element.scrollHeight > element.clientHeight + parseFloat(fontSize) * 0.6;
    const isTooWide = overflowY !== 'visible' && element.scrollWidth > element.clientWidth;
    return element.dataset.text === 'complete' && (isTooTall || isTooWide);
  }

  /** Whether the text leaves a card, button or clipping view. It may run down a scroll view. */
  function isOutsideContainer(element: HTMLElement) {
    const text = measureText(element);
    let isInScrollView = false;
    return listAncestors(element).some((ancestor) => {
      const style = getComputedStyle(ancestor);
      isInScrollView ||= isScrollView(ancestor);
      const hasEdge =
        style.overflowX !== 'visible' ||
        style.backgroundColor !== 'rgba(0, 0, 0, 0)' ||
        style.borderTopWidth !== '0px' ||
        ancestor.matches(CONTROL_SELECTOR);
      const box = ancestor.getBoundingClientRect();
      const excessX = Math.max(box.left - text.left, text.right - box.right);
      const excessY = isInScrollView ? 0 : Math.max(box.top - text.top, text.bottom - box.bottom);
      return hasEdge && Math.max(excessX, excessY) > TOLERANCE_PX;
    });
  }

  function hasBrokenWord(element: HTMLElement) {
    if (element.textContent.startsWith('https://')) return false;
    const wordPattern = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}]{2,30}/gu;
    return measureWords(element, wordPattern).some((lineBoxes) => {
      const tops = lineBoxes.map(({ top }) => top);
      return Math.max(...tops) - Math.min(...tops) > MIN_FONT_SIZE_PX;
    });
  }

  /** A banner covers the screen on purpose, and a scroll view hides what lies beyond it. */
  function findLayer(element: HTMLElement) {
    return listAncestors(element).find(
      (ancestor) => isScrollView(ancestor) || getComputedStyle(ancestor).position === 'absolute',
    );
  }

  const texts = findVisible('[data-text]:not(input, [data-text] *)').map((element) => ({
    element,
    box: measureText(element),
    layer: findLayer(element),
    name: `"${element.textContent.slice(0, 50)}"`,
  }));

  const problems: string[] = [];
  for (const [index, { element, box, layer, name }] of texts.entries()) {
    if (isTruncated(element) || isOutsideContainer(element)) problems.push(`Clipped text ${name}`);
    if (element.dataset.text === 'complete' && hasBrokenWord(element))
      problems.push(`Word broken across lines in ${name}`);
    if (parseFloat(getComputedStyle(element).fontSize) < MIN_FONT_SIZE_PX)
      problems.push(`Font below ${MIN_FONT_SIZE_PX} px in ${name}`);
    for (const other of texts.slice(index + 1).filter((text) => text.layer === layer)) {
      const overlapX = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const overlapY = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (Math.min(overlapX, overlapY) > 2 * TOLERANCE_PX)
        problems.push(`Text ${name} overlaps ${other.name}`);
    }
  }
  for (const control of findVisible(CONTROL_SELECTOR)) {
    if (Math.min(control.offsetWidth, control.offsetHeight) >= minTargetSize) continue;
    const name = control.ariaLabel ?? control.textContent;
    problems.push(
      `Touch target "${name}" is ${control.offsetWidth}x${control.offsetHeight}, below ${minTargetSize}`,
    );
  }
  return problems;
}
