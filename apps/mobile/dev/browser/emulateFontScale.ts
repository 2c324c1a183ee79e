import { Dimensions, StyleSheet, type TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
  stateNode: unknown;
}

function getFontScale(): number {
  return Number(new URLSearchParams(location.search).get('font-scale') ?? 1);
}

/** react-native-web does not pass the scaling props to the DOM, so they are read from React. */
function findScalingProps(element: Element): TextProps | undefined {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  let fiber = (entry?.[1] as Fiber | undefined)?.return;
  for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps;
  }
  return undefined;
}

function scaleText(element: HTMLElement, props: TextProps, fontScale: number): void {
  const { fontSize, lineHeight } = StyleSheet.flatten(props.style) ?? {};
  if (fontSize === undefined || props.allowFontScaling === false) return;
  const multiplier = Math.min(fontScale, props.maxFontSizeMultiplier ?? Infinity);
  element.style.fontSize = `${fontSize * multiplier}px`;
  if (lineHeight !== undefined) element.style.lineHeight = `${lineHeight * multiplier}px`;
  if (props.adjustsFontSizeToFit && element.scrollWidth > element.clientWidth) {
    const fitRatio = element.clientWidth / element.scrollWidth;
    element.style.fontSize = `${Math.floor(fontSize * multiplier * fitRatio)}px`;
  }
}

/**
 * Scales text as a phone's text size setting does, by `?font-scale=2` in the page's address. The
 * parameter is read again on each resize.
 */
export function emulateFontScale(): void {
  let hasScaledText = false;

  function applyFontScale(): void {
    const fontScale = getFontScale();
    hasScaledText ||= fontScale !== 1;
    if (!hasScaledText) return;
    Object.assign(Dimensions.get('window'), { fontScale });
    for (const element of document.querySelectorAll<HTMLElement>('[dir], span, input, textarea')) {
      const props = findScalingProps(element);
      if (props) scaleText(element, props, fontScale);
    }
  }

  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
  new MutationObserver(applyFontScale).observe(document.body, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}
