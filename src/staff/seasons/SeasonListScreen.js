import { useSeasons } from '@src/data/seasons';

import { RecordListScreen } from '../list/RecordListScreen';
import { NEW_SEASON_ACTION } from './SeasonRequiredState';
import { SeasonRow } from './SeasonRow';

const EMPTY_STATE = {
  icon: 'trophy-outline',
  title: 'No seasons yet',
  message: 'A season holds a year’s classes, events and points.',
};

const getSearchTexts = (season) => [season.name, String(season.year)];

export function SeasonListScreen() {
  const query = useSeasons();
  return (
    <RecordListScreen
      title="Seasons"
      query={query}
      records={query.data}
      getSearchTexts={getSearchTexts}
      Row={SeasonRow}
      emptyState={EMPTY_STATE}
      newAction={NEW_SEASON_ACTION}
    />
  );
}
