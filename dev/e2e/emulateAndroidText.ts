type TextProps = {
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
  numberOfLines?: number;
};
type Fiber = {
  memoizedProps: TextProps | null;
  return: Fiber | null;
  alternate: Fiber | null;
  stateNode: unknown;
};

/**
 * Runs in the page. Applies the system font scale and `adjustsFontSizeToFit`, which Android
 * implements and a browser lacks. The DOM does not carry those props, so they are read from React.
 * Marks each text with `data-text`: `truncatable` for the user's own text, otherwise `complete`.
 */
export function emulateAndroidText(fontScale: number) {
  const MIN_FONT_SIZE_PX = 13;

  if (!document.getElementById('android-text')) {
    const rule =
      '[data-text] { font-size: var(--size) !important; line-height: var(--line) !important }';
    document.head.insertAdjacentHTML('beforeend', `<style id="android-text">${rule}</style>`);
  }

  function findTextProps(element: Element) {
    const findProperty = (prefix: string) =>
      Object.entries(element).find(([key]) => key.startsWith(prefix))?.[1];
    // React alternates between two fibers for each element; the current one has the element's props.
    const hostFiber = findProperty('__reactFiber') as Fiber | undefined;
    const isCurrent = hostFiber?.memoizedProps === findProperty('__reactProps');
    let fiber = (isCurrent ? hostFiber : hostFiber?.alternate)?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
    }
    return undefined;
  }

  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')];
  for (const element of elements) delete element.dataset.text;

  const texts = elements.flatMap((element) => {
    const props = findTextProps(element);
    if (!props) return [];
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    return {
      element,
      props,
      sizePx: parseFloat(fontSize) * factor,
      linePx: parseFloat(lineHeight) * factor,
    };
  });

  for (const { element, props, sizePx, linePx } of texts) {
    element.dataset.text =
      props.numberOfLines && !props.adjustsFontSizeToFit ? 'truncatable' : 'complete';
    element.style.setProperty('--size', `${sizePx}px`);
    element.style.setProperty('--line', `${linePx}px`);
  }
  for (const text of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    const { element } = text;
    const isOverflowing = () =>
      element.scrollWidth > element.clientWidth ||
      element.scrollHeight > element.clientHeight + text.linePx / 2;
    for (let { sizePx } = text; isOverflowing() && sizePx > MIN_FONT_SIZE_PX;) {
      sizePx = Math.max(sizePx - 1, MIN_FONT_SIZE_PX);
      element.style.setProperty('--size', `${sizePx}px`);
    }
  }
}
