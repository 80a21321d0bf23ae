import { useFormContext } from 'react-hook-form';

import { getFullName } from '@domain/competitorNames';
import { ERROR_REASONS } from '@domain/errorReasons';
import { competitorSchema, newCompetitorSchema } from '@domain/schemas/competitorSchema';
import { useCompetitor } from '@src/data/competitors';
import { saveCompetitor } from '@src/data/writes/records';
import { SectionHeader } from '@src/ui/SectionHeader';

import { FieldRow } from '../fields/FieldRow';
import { FormTextField } from '../fields/FormTextField';
import { SegmentedField } from '../fields/SegmentedField';
import { VehicleTypeField } from '../fields/VehicleTypeField';
import { DeleteButton } from '../form/DeleteButton';
import { RecordForm } from '../form/RecordForm';
import { useRecordFormContext } from '../form/RecordFormContext';
import { RecordFormScreen } from '../form/RecordFormScreen';
import { useEditedRecord, useRouteRecordId } from '../form/useEditedRecord';
import { CompetitorVehicles } from './CompetitorVehicles';
import { DuplicateWarning } from './DuplicateWarning';

const NEW_COMPETITOR_VALUES = {
  firstName: '',
  lastName: '',
  hometown: '',
  active: true,
  firstVehicle: { name: '', vehicleType: 'tractor' },
};

const STATUS_OPTIONS = [
  { value: true, label: 'Active', hint: 'On the roster, and can be entered in events.' },
  { value: false, label: 'Inactive', hint: 'Off the roster. Results and points stay.' },
];

const DEACTIVATION_REASONS = [
  ERROR_REASONS.competitorHasResults,
  ERROR_REASONS.competitorHasEntries,
  ERROR_REASONS.competitorVehicleHasEntries,
];

function getCompetitorValues({ firstName, lastName, hometown, active }) {
  return { firstName, lastName, hometown, active };
}

function DeleteCompetitorButton({ competitor }) {
  const { setValue } = useFormContext();
  const { submit } = useRecordFormContext();
  const name = getFullName(competitor);

  function deactivateCompetitor() {
    setValue('active', false, { shouldDirty: true });
    submit(`${name} deactivated`);
  }

  const deactivation = {
    reasons: DEACTIVATION_REASONS,
    title: 'Deactivate',
    message: 'An inactive driver leaves the roster and keeps their results.',
    onPress: deactivateCompetitor,
  };
  return (
    <DeleteButton
      name={name}
      message="Their vehicles are deleted too."
      alternative={competitor.active ? deactivation : undefined}
    />
  );
}

function CompetitorForm({ editTarget }) {
  const competitor = editTarget.record;
  return (
    <RecordForm
      recordType="competitor"
      editTarget={editTarget}
      schema={competitor ? competitorSchema : newCompetitorSchema}
      values={competitor ? getCompetitorValues(competitor) : NEW_COMPETITOR_VALUES}
      save={saveCompetitor}
    >
      <FieldRow minColumnWidth={130}>
        <FormTextField name="firstName" label="First name" />
        <FormTextField name="lastName" label="Last name" />
      </FieldRow>
      <DuplicateWarning />
      <FormTextField name="hometown" label="Hometown" placeholder="Optional" />
      {competitor ? (
        <>
          <SegmentedField name="active" label="Status" options={STATUS_OPTIONS} />
          <CompetitorVehicles competitorId={competitor.id} />
          <DeleteCompetitorButton competitor={competitor} />
        </>
      ) : (
        <>
          <SectionHeader title="First vehicle" />
          <FormTextField
            name="firstVehicle.name"
            label="Vehicle name"
            placeholder="Optional"
            hint="You can add more vehicles after saving."
          />
          <VehicleTypeField name="firstVehicle.vehicleType" />
        </>
      )}
    </RecordForm>
  );
}

export function CompetitorFormScreen() {
  const query = useCompetitor(useRouteRecordId());
  const editTarget = useEditedRecord(query.data);
  return (
    <RecordFormScreen recordType="competitor" editTarget={editTarget} query={query}>
      {() => <CompetitorForm editTarget={editTarget} />}
    </RecordFormScreen>
  );
}
