import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { radii, spacing } from '@src/theme/metrics';

import { Text } from './Text';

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

/** A HeroCard's heading under its `overline`. `variant` is the heading's text variant. */
export function HeroTitle({ overline, title, variant = 'title' }) {
  return (
    <>
      <Text variant="overline" color="onHeroAccent">
        {overline}
      </Text>
      <Text role="heading" variant={variant} color="onHero">
        {title}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
});
