import { View } from 'react-native';

import { Text } from './Text';

/** A figure above its label. */
export function Stat({ value, label, variant = 'heading', align, isOnHero, style }) {
  return (
    <View accessible aria-label={`${label}: ${value}`} style={style}>
      <Text variant={variant} color={isOnHero ? 'onHero' : 'text'} align={align}>
        {value}
      </Text>
      <Text variant="overline" color={isOnHero ? 'onHeroSecondary' : 'secondaryText'} align={align}>
        {label}
      </Text>
    </View>
  );
}
