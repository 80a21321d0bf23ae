import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { EmptyState } from '@src/ui/EmptyState';

/** `selection` is the result of useSelectedSeason. Its seasons are ordered latest first. */
export function NoResultsState({ competitor, selection: { seasons, season, selectSeason } }) {
  const earlierSeason = seasons.find(({ year }) => year < season.year);
  const action = earlierSeason && {
    title: `See ${earlierSeason.year}`,
    onPress: () => selectSeason(earlierSeason.id),
  };
  return (
    <View style={styles.state}>
      <EmptyState
        icon="flag-outline"
        title={season ? `No results in ${season.year}` : 'No results yet'}
        message={
          competitor.active && (!season || season.isCurrent)
            ? `Every event that ${competitor.firstName} enters will be listed here.`
            : `${competitor.firstName} wasn’t entered in any event of this season.`
        }
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { paddingTop: spacing.xxl },
});
