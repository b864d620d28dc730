type TextProps = { maxFontSizeMultiplier?: number; adjustsFontSizeToFit?: boolean };
type Fiber = { memoizedProps: TextProps | null; return: Fiber | null; stateNode: unknown };

/**
 * Runs in the page. Applies the system font scale and `adjustsFontSizeToFit`, which Android
 * implements and a browser lacks. The DOM does not carry those props, so they are read from React.
 */
export function emulateAndroidText(fontScale: number) {
  const MIN_FONT_SIZE_PX = 13;

  function findTextProps(element: Element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let fiber = (Reflect.get(element, fiberKey) as Fiber | undefined)?.return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
      if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
    }
    return undefined;
  }

  const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input')].flatMap(
    (element) => {
      const props = findTextProps(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return props
        ? [
            {
              element,
              props,
              fontSizePx: parseFloat(fontSize),
              lineHeightPx: parseFloat(lineHeight),
            },
          ]
        : [];
    },
  );

  for (const { element, props, fontSizePx, lineHeightPx } of texts) {
    const factor = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
    element.style.fontSize = `${fontSizePx * factor}px`;
    element.style.lineHeight = `${lineHeightPx * factor}px`;
  }
  for (const { element } of texts.filter(({ props }) => props.adjustsFontSizeToFit)) {
    let fontSizePx = parseFloat(element.style.fontSize);
    while (element.scrollWidth > element.clientWidth && fontSizePx > MIN_FONT_SIZE_PX) {
      fontSizePx = Math.max(fontSizePx - 1, MIN_FONT_SIZE_PX);
      element.style.fontSize = `${fontSizePx}px`;
    }
  }
}
