import { useSeasonClasses } from '@src/data/classes';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { ListRow } from '@src/ui/ListRow';

import { SeasonRecordListScreen } from '../list/SeasonRecordListScreen';
import { openNewRecord, openRecord } from '../routes';
import { formatClassDetails } from './classText';

const EMPTY_STATE = {
  icon: 'layers-outline',
  title: 'No classes yet',
  message: 'Add the classes that pull this season, such as Pro Stock or Mod 4x4.',
};

const getSearchTexts = (pullClass) => [pullClass.name, pullClass.vehicleType];

function ClassRow({ record: pullClass }) {
  return (
    <ListRow
      icon={pullClass.vehicleType}
      title={pullClass.name}
      subtitle={formatClassDetails(pullClass)}
      hasChevron
      onPress={() => openRecord('classes', pullClass.id)}
    />
  );
}

export function ClassListScreen() {
  const selection = useSelectedSeason();
  const seasonId = selection.season?.id;
  return (
    <SeasonRecordListScreen
      title="Classes"
      selection={selection}
      query={useSeasonClasses(seasonId)}
      getSearchTexts={getSearchTexts}
      Row={ClassRow}
      emptyState={EMPTY_STATE}
      newAction={{ title: 'New class', onPress: () => openNewRecord('classes', { seasonId }) }}
    />
  );
}
