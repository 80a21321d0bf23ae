import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

/** The red card that leads a screen. Its text uses the `onHero` colors in both themes. */
export function HeroCard({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.heroStart, colors.heroEnd]}
      locations={[0, 0.8]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[styles.card, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
