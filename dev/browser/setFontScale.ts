import { Dimensions, type ScaledSize } from 'react-native';

let fontScale = 1;

// A browser reports a font scale of 1, and the width of its window rather than of the phone frame.
const applyPhoneMetrics = (size: ScaledSize): ScaledSize =>
  Object.assign(size, { fontScale, width: size.width < 600 ? size.width : 390 });

const getDimensions = Dimensions.get;
Dimensions.get = (dimension) => applyPhoneMetrics(getDimensions(dimension));
Dimensions.addEventListener('change', ({ window }) => applyPhoneMetrics(window));

/** Stands in for the system's text size setting. */
export function setFontScale(nextFontScale: number): void {
  fontScale = nextFontScale;
  document.documentElement.style.setProperty('--font-scale', String(fontScale));
  window.visualViewport?.dispatchEvent(new Event('resize'));
}
