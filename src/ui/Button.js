import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'brand', text: 'onBrand' },
  secondary: { fill: 'mutedSurface', text: 'text' },
  danger: { fill: 'accentTint', text: 'accent' },
  link: { fill: 'transparent', text: 'accent' },
  heroPrimary: { fill: 'onHero', text: 'onMedal' },
  heroSecondary: { fill: 'heroOverlay', text: 'onHero' },
};

/** `label` is spoken instead of `title` where the title alone is ambiguous. */
export function Button({
  title,
  label = title,
  variant = 'primary',
  icon,
  isCompact,
  isBusy,
  disabled,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { fill, text } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, isCompact && styles.compact, { backgroundColor: colors[fill] }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[text]} />}
      {!isBusy && icon && <Icon name={icon} size={18} color={text} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'name'}
        color={text}
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.md },
  title: { flexShrink: 1 },
});
