import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 350;
const MIN_NARROW_WIDTH = 260;

/**
 * How much text a row holds, from the window's width divided by the text scale: 'regular',
 * 'narrow' (a small phone), or 'singleColumn' (large text, where nothing fits beside a name).
 */
export function useRowWidthClass() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  if (scaledWidth >= MIN_REGULAR_WIDTH) return 'regular';
  return scaledWidth >= MIN_NARROW_WIDTH ? 'narrow' : 'singleColumn';
}
