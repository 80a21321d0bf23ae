import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { useBottomInset } from './Screen';

/** Holds a screen's main controls under the thumb, clear of the home bar. */
export function FooterBar({ style, ...props }) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset(), spacing.sm);
  return <View style={[styles.bar, { paddingBottom }, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: SCREEN_PADDING,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
