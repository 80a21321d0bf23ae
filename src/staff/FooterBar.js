import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { useBottomInset } from '@src/ui/Screen';

/** The bar under a list or form that holds its main action. */
export function FooterBar(props) {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.md;
  return <View style={[styles.bar, { paddingBottom }]} {...props} />;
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
