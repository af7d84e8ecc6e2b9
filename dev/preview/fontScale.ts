import { Dimensions, type TextProps } from 'react-native';
import { FONT_SIZES } from '../../theme/typography';

declare global {
  interface Window {
    /** Simulates the system's text size setting: 1 is the default and 2 is 200%. */
    setFontScale: (fontScale: number) => void;
  }
}

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
  stateNode: unknown;
}

/** The elements that react-native-web renders for Text and TextInput. */
const TEXT_SELECTOR = '[dir="auto"]';

function createScaledTextCss(fontScale: number): string {
  const factor = `min(${fontScale}, var(--max-font-scale, ${fontScale}))`;
  return Object.entries(FONT_SIZES)
    .map(([name, metrics]) => {
      const [fontSize, lineHeight] = [metrics].flat();
      const scaledLineHeight = lineHeight ? `calc(${lineHeight} * ${factor})` : 'normal';
      return `body .text-${name} { font-size: calc(${fontSize} * ${factor}); line-height: ${scaledLineHeight} }`;
    })
    .join('\n');
}

/** react-native-web does not forward the scaling props to the DOM, so they are read from React's fibers. */
function findMaxFontScale(element: HTMLElement): number | undefined {
  const hostFiber: Fiber | undefined = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber$'),
  )?.[1];
  for (let fiber = hostFiber?.return; fiber && !fiber.stateNode; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier) return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return undefined;
}

function applyMaxFontScales(): void {
  for (const element of document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)) {
    element.style.setProperty('--max-font-scale', String(findMaxFontScale(element) ?? ''));
  }
}

/** Defines `window.setFontScale`. Call it before rendering, so that its Dimensions listener runs first. */
export function installFontScale(): void {
  const styleElement = document.head.appendChild(document.createElement('style'));
  const observer = new MutationObserver(applyMaxFontScales);
  let currentFontScale = 1;

  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = currentFontScale;
  });

  window.setFontScale = (fontScale) => {
    currentFontScale = fontScale;
    styleElement.textContent = createScaledTextCss(fontScale);
    applyMaxFontScales();
    if (fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ['class'] });
    window.visualViewport?.dispatchEvent(new Event('resize'));
  };
}
