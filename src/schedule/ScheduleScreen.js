import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { SeasonPicker } from '@src/seasons/SeasonPicker';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';

export function ScheduleScreen() {
  const selection = useSelectedSeason();
  return (
    <TabScreen title="Schedule" actions={<SeasonPicker selection={selection} />}>
      <QueryBoundary query={selection.seasonsQuery}>
        {() => !selection.season && <NoSeasonState icon="calendar-outline" />}
      </QueryBoundary>
    </TabScreen>
  );
}
