import { useFavorites } from '@src/competitors/useFavorites';
import { useSeasonClasses } from '@src/data/classes';
import { useEventWinners } from '@src/data/results';
import { useSeason } from '@src/data/seasons';
import { describeResult } from '@src/format/describeResult';
import { joinDetails, joinPhrases } from '@src/format/text';
import { openCompetitor, openEventResults } from '@src/navigation/routes';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { SectionHeader } from '@src/ui/SectionHeader';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { renderFigureSlots } from '../rows/figureSlots';

function WinnerRow({ result, pullClass, decimalCount, isFavorite }) {
  const isTextLarge = useIsTextLarge();
  const { figure, note, sentence } = describeResult(result, decimalCount);
  return (
    <ListRow
      icon={pullClass.vehicleType}
      title={result.driverName}
      subtitle={joinDetails(pullClass.name, result.isShared && 'Tied')}
      label={joinPhrases(result.driverName, pullClass.name, sentence)}
      isStarred={isFavorite}
      {...renderFigureSlots({ value: figure, note, isTextLarge })}
      onPress={() => openCompetitor(result.competitorId, result.seasonId)}
    />
  );
}

/** The class winners of a final `event`. The card above it does not wait for them to load. */
export function LatestWinners({ event }) {
  const { data: winners } = useEventWinners(event.id);
  const { data: classes } = useSeasonClasses(event.seasonId);
  const { data: season } = useSeason(event.seasonId);
  const { favoriteIds } = useFavorites();
  if (!winners?.length || !classes || !season) return null;

  return (
    <>
      <SectionHeader
        title={joinDetails('Latest winners', event.name)}
        action={{
          title: 'Results',
          label: `Results of ${event.name}`,
          onPress: () => openEventResults(event.id),
        }}
      />
      <RowGroup>
        {classes.flatMap((pullClass) =>
          winners
            .filter((result) => result.classId === pullClass.id)
            .map((result) => (
              <WinnerRow
                key={result.id}
                result={result}
                pullClass={pullClass}
                decimalCount={season.distanceDecimalCount}
                isFavorite={favoriteIds.has(result.competitorId)}
              />
            )),
        )}
      </RowGroup>
    </>
  );
}
