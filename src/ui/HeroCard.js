import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

/** The red card that leads a screen. Its text uses the `onHero` colors in both themes. */
export function HeroCard({ style, children, ...props }) {
  const { colors } = useTheme();
  // On iOS LinearGradient ignores `aria-*` props, so a View takes them.
  return (
    <View style={[styles.card, style]} {...props}>
      <LinearGradient
        colors={[colors.heroStart, colors.heroEnd]}
        locations={[0, 0.8]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
