import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { Stat } from '@src/ui/Stat';

export function EntriesHeader({ overline, title, entryCount }) {
  return (
    <HeroCard style={styles.card}>
      <View style={styles.titles}>
        <HeroTitle overline={overline} title={title} variant="heading" />
      </View>
      <Stat value={entryCount} label="Entered" variant="title" align="right" isOnHero />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.md },
  titles: { flex: 1 },
});
