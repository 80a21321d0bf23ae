import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Stat } from '@src/ui/Stat';
import { Text } from '@src/ui/Text';

export function EntriesHeader({ overline, title, entryCount }) {
  return (
    <HeroCard style={styles.card}>
      <View style={styles.titles}>
        <Text variant="overline" color="onHeroAccent">
          {overline}
        </Text>
        <Text role="heading" variant="heading" color="onHero">
          {title}
        </Text>
      </View>
      <Stat value={entryCount} label="Entered" variant="title" align="right" isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  titles: { flex: 1 },
});
