import { useController, useWatch } from 'react-hook-form';

import { getFullName } from '@domain/competitorNames';
import { findLikelyDuplicate } from '@domain/duplicateCompetitors';
import { capitalizeText, joinPhrases } from '@src/format/text';
import { Avatar } from '@src/ui/Avatar';
import { Button } from '@src/ui/Button';
import { Field } from '@src/ui/Field';
import { Notice } from '@src/ui/Notice';
import { SectionHeader } from '@src/ui/SectionHeader';
import { SegmentedControl } from '@src/ui/SegmentedControl';
import { TextField } from '@src/ui/TextField';

import { ChoiceField } from './ChoiceField';

const ENTRY_KINDS = [
  { value: false, label: 'For points' },
  { value: true, label: 'Exhibition' },
];

function NameField({ name, label }) {
  const { field, fieldState } = useController({ name });
  return (
    <TextField
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      autoCapitalize="words"
      autoCorrect={false}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  );
}

function DuplicateNotice({ competitors, onSelect }) {
  const duplicate = findLikelyDuplicate(useWatch({ name: 'newCompetitor' }), competitors);
  if (!duplicate) return null;
  const description = joinPhrases(getFullName(duplicate), duplicate.hometown);
  return (
    <Notice
      tone="warning"
      icon="warning"
      message={`Already on the roster: ${description}`}
      action={
        <Button
          title="Use"
          label={`Use ${description}`}
          variant="link"
          isCompact
          onPress={() => onSelect(duplicate)}
        />
      }
    />
  );
}

function ExhibitionField() {
  const { field } = useController({ name: 'exhibition' });
  return (
    <Field hint="An exhibition entry shows its distance, and takes no position or points.">
      <SegmentedControl options={ENTRY_KINDS} value={field.value} onChange={field.onChange} />
    </Field>
  );
}

/** The fields of useEntryForm, whose result is `entryForm`. */
export function EntryFields({
  entryForm,
  competitors,
  vehicleType,
  onChooseDriver,
  onChooseVehicle,
}) {
  const { driver, vehicle, selectDriver } = entryForm;
  const owner = competitors.find(({ id }) => id === vehicle?.competitorId);
  const driverRow = driver && {
    title: getFullName(driver),
    subtitle: driver.hometown,
    leading: <Avatar name={getFullName(driver)} />,
  };
  const vehicleRow = vehicle && {
    title: vehicle.name,
    subtitle: owner && `Owned by ${getFullName(owner)}`,
    icon: vehicleType,
  };

  return (
    <>
      <ChoiceField subject="driver" chosenRow={driverRow} onChoose={onChooseDriver}>
        <NameField name="newCompetitor.firstName" label="First name" />
        <NameField name="newCompetitor.lastName" label="Last name" />
        <DuplicateNotice competitors={competitors} onSelect={selectDriver} />
        <NameField name="newCompetitor.hometown" label="Hometown (optional)" />
      </ChoiceField>
      <ChoiceField subject={vehicleType} chosenRow={vehicleRow} onChoose={onChooseVehicle}>
        <NameField name="newVehicle.name" label={`${capitalizeText(vehicleType)} name`} />
      </ChoiceField>
      <SectionHeader title="Entry" />
      <ExhibitionField />
    </>
  );
}
