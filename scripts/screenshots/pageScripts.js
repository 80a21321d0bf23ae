// These functions run in the page, so they can use nothing from this module's scope.

/** Resolves once the app has drawn and its text has not changed for `quietMs`. */
export async function waitForStableText({ quietMs, isLoadingExpected }) {
  const { document } = globalThis;
  const deadline = performance.now() + 30000;
  let previousText = '';
  let changedAt = performance.now();
  while (performance.now() - changedAt < quietMs && performance.now() < deadline) {
    await new Promise((resolve) => setTimeout(resolve, 50));
    const root = document.getElementById('root');
    const isLoading =
      document.fonts.status === 'loading' ||
      [...root.querySelectorAll('[role=progressbar]')].some((element) => element.checkVisibility());
    const isBlank = root.innerText === '' && !isLoading;
    if (root.innerText !== previousText || isBlank || (isLoading && !isLoadingExpected)) {
      changedAt = performance.now();
    }
    previousText = root.innerText;
  }
}

/**
 * Imitates the system's text size, which react-native-web ignores. Like React Native, it honors
 * `allowFontScaling` and `maxFontSizeMultiplier`; those reach no DOM attribute, so they are read
 * from React's fiber.
 */
export function scaleText(textScale) {
  function getElementScale(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
      const props = fiber.memoizedProps;
      if (props?.allowFontScaling === false) return 1;
      if (props?.maxFontSizeMultiplier) return Math.min(textScale, props.maxFontSizeMultiplier);
    }
    return textScale;
  }

  const selector = ':is([dir=auto], [dir=auto] span, input, textarea, select):not([data-scaled])';
  const measurements = [...globalThis.document.querySelectorAll(selector)].map((element) => {
    const { fontSize, lineHeight } = globalThis.getComputedStyle(element);
    return { element, fontSize, lineHeight, scale: getElementScale(element) };
  });
  for (const { element, fontSize, lineHeight, scale } of measurements) {
    element.dataset.scaled = 'true';
    element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
    if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
  }
}
