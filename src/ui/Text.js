import { memo } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { TEXT_VARIANTS } from '@src/theme/typography';

/** `variant` names one of TEXT_VARIANTS, and `color` a color of the theme. */
export const Text = memo(function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}) {
  const colorStyles = useColorStyles();
  return (
    <NativeText
      maxFontSizeMultiplier={TEXT_VARIANTS[variant].maxScale}
      style={[variantStyles[variant], colorStyles[color], alignStyles[align], style]}
      {...props}
    />
  );
});

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, mapValue(value)]));
}

// Text is the most frequent element of every list, so all of its styles are built once.
const variantStyles = StyleSheet.create(mapValues(TEXT_VARIANTS, ({ style }) => style));
const useColorStyles = createThemedStyles((colors) => mapValues(colors, (color) => ({ color })));
const alignStyles = StyleSheet.create({
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
