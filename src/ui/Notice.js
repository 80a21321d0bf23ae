import { StyleSheet, View } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { TONES } from '@src/theme/colors';
import { radii, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

/** A tinted bar with a message, and optionally an `action` at its end. */
export function Notice({ message, tone = 'neutral', icon, action, style }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.notice, { backgroundColor: colors[fill] }, style]}
    >
      {icon && <Icon name={icon} size={18} color={text} />}
      <Text variant="secondaryStrong" color={text} style={styles.message}>
        {message}
      </Text>
      {action}
    </View>
  );
}

export function ErrorNotice(props) {
  return <Notice tone="accent" icon="alert-circle" {...props} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
  },
  message: { flex: 1, paddingVertical: 9 },
});
