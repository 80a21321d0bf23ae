import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Stat } from '@src/ui/Stat';
import { Text } from '@src/ui/Text';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

/** `leader` is the result of describeLeader. */
export function LeaderCard({ leader, isChampion }) {
  const isTextLarge = useIsTextLarge();
  return (
    <HeroCard accessible style={[styles.card, !isTextLarge && styles.row]}>
      <View style={[styles.names, !isTextLarge && styles.namesBesidePoints]}>
        <View style={styles.overline}>
          {isChampion && <Icon name="trophy" size={14} color="first" />}
          <Text variant="overline" color="first" style={styles.overlineText}>
            {leader.overline}
          </Text>
        </View>
        <Text variant="heading" color="onHero">
          {leader.title}
        </Text>
        <Text color="onHeroSecondary">{leader.subtitle}</Text>
      </View>
      <Stat
        value={leader.points}
        label="Points"
        variant="figureLarge"
        align={isTextLarge ? 'left' : 'right'}
        isOnHero
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center' },
  names: { gap: 2 },
  namesBesidePoints: { flex: 1 },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  overlineText: { flexShrink: 1 },
});
