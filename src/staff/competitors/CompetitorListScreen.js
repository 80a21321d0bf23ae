import { compareByLastName } from '@domain/competitorNames';
import { useCompetitors } from '@src/data/competitors';

import { RecordListScreen } from '../list/RecordListScreen';
import { openNewRecord, openRecord } from '../routes';
import { CompetitorRow, getCompetitorSearchTexts } from './CompetitorRow';

const EMPTY_STATE = {
  icon: 'people-outline',
  title: 'No competitors yet',
  message: 'Add the association’s drivers, then enter them in events.',
};

function LinkedCompetitorRow({ record: competitor }) {
  return (
    <CompetitorRow
      competitor={competitor}
      hasChevron
      onPress={() => openRecord('competitors', competitor.id)}
    />
  );
}

export function CompetitorListScreen() {
  const query = useCompetitors({ compare: compareByLastName });
  return (
    <RecordListScreen
      title="Competitors"
      query={query}
      records={query.data}
      getSearchTexts={getCompetitorSearchTexts}
      Row={LinkedCompetitorRow}
      emptyState={EMPTY_STATE}
      newAction={{ title: 'New competitor', onPress: () => openNewRecord('competitors') }}
    />
  );
}
