import { classSchema } from '@domain/schemas/classSchema';
import { usePullClass, useSeasonClasses } from '@src/data/classes';
import { useHasEntries } from '@src/data/entries';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { saveClass } from '@src/data/writes/records';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';

import { FormTextField } from '../fields/FormTextField';
import { SeasonField } from '../fields/SeasonField';
import { SortField, getNextSort } from '../fields/SortField';
import { VehicleTypeField } from '../fields/VehicleTypeField';
import { DeleteButton } from '../form/DeleteButton';
import { RecordForm } from '../form/RecordForm';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { SeasonRequiredState } from '../seasons/SeasonRequiredState';
import { DuplicateClassWarning } from './DuplicateClassWarning';

function getClassValues({ seasonId, name = '', vehicleType = 'tractor', weightLimitLb, sort }) {
  return {
    seasonId,
    name,
    vehicleType,
    weightLimitLb: weightLimitLb?.toLocaleString('en-US') ?? '',
    sort: String(sort),
  };
}

function ClassForm({ editTarget, seasons, season }) {
  const pullClass = editTarget.record;
  const { data: classes = [] } = useSeasonClasses(editTarget.isNew && season.id);
  const hasEntries = useHasEntries('classId', pullClass?.id);
  const values = getClassValues(pullClass ?? { seasonId: season.id, sort: getNextSort(classes) });

  return (
    <RecordForm
      recordType="class"
      editTarget={editTarget}
      schema={classSchema}
      values={values}
      save={saveClass}
    >
      <FormTextField name="name" label="Name" />
      <DuplicateClassWarning />
      <SeasonField seasons={seasons} isLocked={!editTarget.isNew} />
      <VehicleTypeField hasEntries={hasEntries} />
      <FormTextField
        name="weightLimitLb"
        label="Weight limit (lb)"
        placeholder="No limit"
        inputMode="numeric"
      />
      <SortField hint="Classes with a lower number come first in Standings." />
      {pullClass && (
        <DeleteButton name={pullClass.name} message="It is removed from every event." />
      )}
    </RecordForm>
  );
}

export function ClassFormScreen() {
  const classQuery = usePullClass(useRouteRecordId());
  const { seasonsQuery, seasons, season } = useSelectedSeason();
  const editTarget = useEditedRecord(classQuery.data);
  return (
    <RecordFormScreen
      recordType="class"
      editTarget={editTarget}
      query={combineQueries(classQuery, seasonsQuery)}
    >
      {() =>
        season ? (
          <ClassForm editTarget={editTarget} seasons={seasons} season={season} />
        ) : (
          <SeasonRequiredState />
        )
      }
    </RecordFormScreen>
  );
}
