import { openPointsRules } from '@src/navigation/routes';
import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { IconButton } from '@src/ui/IconButton';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';
import { useRowWidthClass } from '@src/ui/useRowWidthClass';

import { SeasonStandings } from './SeasonStandings';

export function StandingsScreen() {
  const selection = useSelectedSeason();
  const { season, seasonsQuery } = selection;
  // A narrow title line has no room for this shortcut to the footer's link.
  const hasRulesButton = useRowWidthClass() === 'regular' && Boolean(season);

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
