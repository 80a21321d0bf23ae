import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

import { Text } from './Text';

/** A form control between its label and its error or hint. */
export function Field({ label, error, hint, style, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && (
        <Text variant="secondaryStrong" color="secondaryText">
          {label}
        </Text>
      )}
      {children}
      {Boolean(error) && (
        <Text role="alert" variant="secondaryStrong" color="accent">
          {error}
        </Text>
      )}
      {!error && Boolean(hint) && (
        <Text variant="secondary" color="secondaryText">
          {hint}
        </Text>
      )}
    </View>
  );
}

/** The outlined box that holds an input. */
export function FieldBox({ hasError, isFocused, isReadOnly, style, ...props }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.box,
        isReadOnly && styles.readOnlyBox,
        isFocused && styles.focusedBox,
        hasError && styles.invalidBox,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  box: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  readOnlyBox: { backgroundColor: colors.mutedSurface },
  focusedBox: { borderColor: colors.text },
  invalidBox: { borderColor: colors.accent },
}));
