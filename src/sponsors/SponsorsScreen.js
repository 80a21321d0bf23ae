import { StyleSheet, View } from 'react-native';

import { useSponsors } from '@src/data/sponsors';
import { spacing } from '@src/theme/metrics';
import { EmptyState } from '@src/ui/EmptyState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { SectionHeader } from '@src/ui/SectionHeader';
import { VirtualList } from '@src/ui/VirtualList';

import { SponsorCard } from './SponsorCard';
import { buildGridItems } from './buildGridItems';

function renderItem({ item }) {
  if (item.type === 'header') return <SectionHeader title={item.title} style={styles.header} />;
  return (
    <View style={styles.row}>
      {item.sponsors.map((sponsor) => (
        <SponsorCard key={sponsor.id} sponsor={sponsor} />
      ))}
      {item.sponsors.length < item.columnCount && <View style={styles.emptyCell} />}
    </View>
  );
}

export function SponsorsScreen() {
  const query = useSponsors();
  return (
    <StackScreen title="Sponsors">
      <QueryBoundary query={query} hasHero>
        {() =>
          query.data.length > 0 ? (
            <VirtualList data={buildGridItems(query.data)} renderItem={renderItem} />
          ) : (
            <EmptyState
              icon="ribbon-outline"
              title="No sponsors yet"
              message="The businesses that back the association will be listed here."
            />
          )
        }
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: 0, paddingVertical: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md, paddingBottom: spacing.md },
  emptyCell: { flex: 1 },
});
