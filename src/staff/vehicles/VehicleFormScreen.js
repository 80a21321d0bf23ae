import { useLocalSearchParams } from 'expo-router';

import { compareByLastName } from '@domain/competitorNames';
import { vehicleSchema } from '@domain/schemas/vehicleSchema';
import { useCompetitors } from '@src/data/competitors';
import { useHasEntries } from '@src/data/entries';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useVehicle } from '@src/data/vehicles';
import { saveVehicle } from '@src/data/writes/records';
import { EmptyState } from '@src/ui/EmptyState';

import { FormTextField } from '../fields/FormTextField';
import { VehicleTypeField } from '../fields/VehicleTypeField';
import { DeleteButton } from '../form/DeleteButton';
import { RecordForm } from '../form/RecordForm';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { openNewRecord } from '../routes';
import { OwnerField } from './OwnerField';

function getVehicleValues({ competitorId = '', name = '', vehicleType = 'tractor' }) {
  return { competitorId, name, vehicleType };
}

function VehicleForm({ editTarget, competitors }) {
  const vehicle = editTarget.record;
  const hasEntries = useHasEntries('vehicleId', vehicle?.id);
  const { competitorId } = useLocalSearchParams();
  const linkedOwner = competitors.find(({ id }) => id === competitorId);

  if (editTarget.isNew && competitors.length === 0) {
    return (
      <EmptyState
        icon="people-outline"
        title="No competitors yet"
        message="Every vehicle has an owner, so add a competitor first."
        action={{ title: 'New competitor', onPress: () => openNewRecord('competitors') }}
      />
    );
  }
  return (
    <RecordForm
      recordType="vehicle"
      editTarget={editTarget}
      schema={vehicleSchema}
      values={getVehicleValues(vehicle ?? { competitorId: linkedOwner?.id })}
      save={saveVehicle}
    >
      <OwnerField competitors={competitors} isLocked={!editTarget.isNew} />
      <FormTextField name="name" label="Name" />
      <VehicleTypeField hasEntries={hasEntries} />
      {vehicle && <DeleteButton name={vehicle.name} message="It leaves its owner’s profile." />}
    </RecordForm>
  );
}

export function VehicleFormScreen() {
  const vehicleQuery = useVehicle(useRouteRecordId());
  const competitorsQuery = useCompetitors({ compare: compareByLastName });
  const editTarget = useEditedRecord(vehicleQuery.data);
  return (
    <RecordFormScreen
      recordType="vehicle"
      editTarget={editTarget}
      query={combineQueries(vehicleQuery, competitorsQuery)}
    >
      {() => <VehicleForm editTarget={editTarget} competitors={competitorsQuery.data} />}
    </RecordFormScreen>
  );
}
