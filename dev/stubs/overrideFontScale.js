import { Dimensions } from 'react-native';

/**
 * Makes `useWindowDimensions` report `fontScale`, which react-native-web fixes at 1. Call it
 * before the first render, so that its listener runs before those of the components.
 */
export function overrideFontScale(fontScale) {
  const setFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  setFontScale();
  Dimensions.addEventListener('change', setFontScale);
}
