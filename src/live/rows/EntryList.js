import { useIsTextLarge } from '../useIsTextLarge';
import { AnimatedRowGroup } from './AnimatedRow';
import { EntryRow } from './EntryRow';
import { describeEntryRows } from './describeEntryRows';

/** The running order or the leaderboard of a class. Other props go to describeEntryRows. */
export function EntryList({ season, liveClass, isCurrent, ...options }) {
  const isTextLarge = useIsTextLarge();
  const decimalCount = season.distanceDecimalCount;
  return (
    <AnimatedRowGroup>
      {describeEntryRows(liveClass, { ...options, decimalCount }).map(({ id, ...row }) => (
        <EntryRow
          key={id}
          {...row}
          changeKey={isCurrent ? row.changeKey : null}
          isLeaderboard={options.isLeaderboard}
          isTextLarge={isTextLarge}
          seasonId={season.id}
        />
      ))}
    </AnimatedRowGroup>
  );
}
