import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.35;

/** Whether the phone's text size is one of the accessibility sizes. */
export function useIsTextLarge() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
