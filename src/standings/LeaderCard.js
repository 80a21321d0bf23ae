import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Stat } from '@src/ui/Stat';
import { Text } from '@src/ui/Text';

/** `leader` is the result of describeLeader. */
export function LeaderCard({ leader, isChampion }) {
  return (
    <HeroCard accessible style={styles.card}>
      <View style={styles.names}>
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
        align="right"
        isOnHero
        style={styles.points}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: 14,
  },
  // With large text the points no longer fit beside this width, and wrap under the names.
  names: { flexGrow: 1, flexBasis: 176, gap: 2 },
  points: { marginLeft: 'auto' },
  overline: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  overlineText: { flexShrink: 1 },
});
