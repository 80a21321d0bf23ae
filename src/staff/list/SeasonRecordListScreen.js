import { combineQueries } from '@src/data/live/useLiveQuery';
import { SeasonPicker } from '@src/seasons/SeasonPicker';

import { NEW_SEASON_ACTION, SEASON_REQUIRED_STATE } from '../seasons/SeasonRequiredState';
import { RecordListScreen } from './RecordListScreen';

/** A RecordListScreen of one season's records. `selection` is the result of useSelectedSeason. */
export function SeasonRecordListScreen({ selection, query, emptyState, newAction, ...props }) {
  return (
    <RecordListScreen
      actions={<SeasonPicker selection={selection} />}
      query={combineQueries(selection.seasonsQuery, query)}
      records={query.data ?? []}
      emptyState={selection.season ? emptyState : SEASON_REQUIRED_STATE}
      newAction={selection.season ? newAction : NEW_SEASON_ACTION}
      {...props}
    />
  );
}
