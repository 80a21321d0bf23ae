import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { TONES } from '@src/theme/colors';
import { radii, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';

export const Badge = memo(function Badge({ label, tone = 'neutral', icon, style }) {
  const { colors } = useTheme();
  const { text, fill } = TONES[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }, style]}>
      {icon && <Icon name={icon} size={13} color={text} />}
      <Text variant="caption" color={text} style={styles.label}>
        {label}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: 9,
    paddingVertical: 3,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1 },
});
