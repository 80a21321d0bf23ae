import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useFavorites } from '@src/competitors/useFavorites';
import { openCompetitor } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { CardSlice } from '@src/ui/Card';
import { VirtualList } from '@src/ui/VirtualList';

import { ClassOutcomeCard } from './ClassOutcomeCard';
import { ResultRow } from './ResultRow';

const getItemType = (item) => item.type;

function buildItems(classes) {
  return classes.flatMap((pullClass) => [
    { type: 'outcome', id: `class/${pullClass.id}`, pullClass },
    ...pullClass.results.map((result, index) => ({
      type: 'result',
      id: result.entryId,
      result,
      isFirst: index === 0,
      isLast: index === pullClass.results.length - 1,
    })),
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

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={header}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  lastRow: { marginBottom: spacing.xxl },
});
