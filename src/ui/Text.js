import { Text as NativeText } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { TEXT_VARIANTS } from '@src/theme/typography';

/** `variant` names one of TEXT_VARIANTS, and `color` a color of the theme. */
export function Text({ variant = 'body', color = 'text', align, style, ...props }) {
  const { colors } = useTheme();
  const { style: variantStyle, maxScale } = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[variantStyle, { color: colors[color], textAlign: align }, style]}
      {...props}
    />
  );
}
