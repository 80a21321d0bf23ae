import { useMemo } from 'react';

import { compareByName } from '@src/data/comparators';
import { useCompetitors } from '@src/data/competitors';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useVehicles } from '@src/data/vehicles';

import { RecordListScreen } from '../list/RecordListScreen';
import { openNewRecord } from '../routes';
import { VehicleRow } from './VehicleRow';
import { addOwnerNames } from './addOwnerNames';

const EMPTY_STATE = {
  icon: 'tractor',
  title: 'No vehicles yet',
  message: 'Add each competitor’s tractors and trucks.',
};

const getSearchTexts = (vehicle) => [vehicle.name, vehicle.ownerName];

export function VehicleListScreen() {
  const vehiclesQuery = useVehicles({ compare: compareByName });
  const competitorsQuery = useCompetitors();
  const vehicles = useMemo(
    () => addOwnerNames(vehiclesQuery.data, competitorsQuery.data),
    [vehiclesQuery.data, competitorsQuery.data],
  );
  return (
    <RecordListScreen
      title="Vehicles"
      query={combineQueries(vehiclesQuery, competitorsQuery)}
      records={vehicles}
      getSearchTexts={getSearchTexts}
      Row={VehicleRow}
      emptyState={EMPTY_STATE}
      newAction={{ title: 'New vehicle', onPress: () => openNewRecord('vehicles') }}
    />
  );
}
