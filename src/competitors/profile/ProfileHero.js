import { StyleSheet, View } from 'react-native';

import { getFullName } from '@domain/competitorNames';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { HeroCard } from '@src/ui/HeroCard';
import { Text } from '@src/ui/Text';

export function ProfileHero({ competitor, vehicles }) {
  return (
    <HeroCard>
      {!competitor.active && (
        <Text variant="overline" color="onHeroAccent">
          No longer on the roster
        </Text>
      )}
      <Text role="heading" variant="title" color="onHero">
        {getFullName(competitor)}
      </Text>
      {Boolean(competitor.hometown) && <Text color="onHeroSecondary">{competitor.hometown}</Text>}
      {vehicles.length > 0 && (
        <View style={styles.vehicles}>
          {vehicles.map(({ id, name, vehicleType }) => (
            <Badge key={id} label={name} icon={vehicleType} tone="hero" />
          ))}
        </View>
      )}
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  vehicles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
});
