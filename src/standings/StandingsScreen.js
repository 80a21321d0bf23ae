import { openPointsRules } from '@src/navigation/routes';
import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { IconButton } from '@src/ui/IconButton';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';

import { SeasonStandings } from './SeasonStandings';
import { useHasColumns } from './tableColumns';

export function StandingsScreen() {
  const selection = useSelectedSeason();
  const { season, seasonsQuery } = selection;
  // Without room for the columns the title line has none for this shortcut to the footer's link.
  const hasRulesButton = useHasColumns() && Boolean(season);

  const actions = (
    <>
      {hasRulesButton && (
        <IconButton
          icon="information-circle-outline"
          label="About points"
          color="secondaryText"
          onPress={() => openPointsRules(season.id)}
        />
      )}
      <SeasonPicker selection={selection} />
    </>
  );

  return (
    <TabScreen title="Standings" actions={actions}>
      {season ? (
        <SeasonStandings season={season} />
      ) : (
        <QueryBoundary query={seasonsQuery} hasHero>
          {() => <NoSeasonState icon="trophy-outline" />}
        </QueryBoundary>
      )}
    </TabScreen>
  );
}
