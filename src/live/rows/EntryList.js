import { useMemo } from 'react';

import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { AnimatedRowGroup } from './AnimatedRow';
import { EntryRow } from './EntryRow';
import { describeEntryRows } from './describeEntryRows';
import { useFlashingIds } from './useFlashingIds';

/** The running order or the leaderboard of a class. */
export function EntryList({
  season,
  liveClass,
  isLeaderboard,
  isIdle,
  isCurrent,
  favoriteIds,
  trackLengthFt,
}) {
  const isTextLarge = useIsTextLarge();
  const decimalCount = season.distanceDecimalCount;
  const rows = useMemo(
    () =>
      describeEntryRows(liveClass, {
        isLeaderboard,
        isIdle,
        favoriteIds,
        decimalCount,
        trackLengthFt,
      }),
    [liveClass, isLeaderboard, isIdle, favoriteIds, decimalCount, trackLengthFt],
  );
  const flashingIds = useFlashingIds(rows, isCurrent);

  return (
    <AnimatedRowGroup>
      {rows.map(({ id, ...row }) => (
        <EntryRow
          key={id}
          {...row}
          isFlashing={flashingIds.includes(id)}
          isLeaderboard={isLeaderboard}
          isTextLarge={isTextLarge}
          seasonId={season.id}
        />
      ))}
    </AnimatedRowGroup>
  );
}
