import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFavorites } from '@src/competitors/useFavorites';
import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { VirtualList } from '@src/ui/VirtualList';
import { markCardEnds } from '@src/ui/markCardEnds';

import { ClassOutcomeCard } from './ClassOutcomeCard';
import { ResultRow } from './ResultRow';

function buildItems(classes) {
  return classes.flatMap((pullClass) => [
    { type: 'outcome', id: `class/${pullClass.id}`, pullClass },
    ...markCardEnds(
      pullClass.results.map((result) => ({ type: 'result', id: result.entryId, result })),
    ),
  ]);
}

/** Each of `classes` (from attachResults) as its winner card above its positions. */
export function ClassResultsList({ classes, decimalCount, header }) {
  const { favoriteIds } = useFavorites();
  const items = useMemo(() => buildItems(classes), [classes]);

  function renderItem({ item }) {
    const { pullClass, result, isFirst, isLast } = item;
    if (item.type === 'outcome') {
      return (
        <ClassOutcomeCard pullClass={pullClass} decimalCount={decimalCount} style={styles.card} />
      );
    }
    return (
      <CardSlice isFirst={isFirst} isLast={isLast} style={isLast && styles.lastRow}>
        <ResultRow
          result={result}
          decimalCount={decimalCount}
          isStarred={favoriteIds.has(result.competitorId)}
          onPress={() => openCompetitor(result.competitorId, result.seasonId)}
        />
      </CardSlice>
    );
  }

  return <VirtualList data={items} renderItem={renderItem} ListHeaderComponent={header} />;
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  lastRow: { marginBottom: spacing.xxl },
});
