import { DateTime } from 'luxon';
import { useWatch } from 'react-hook-form';

import { TIME_ZONES } from '@domain/timeZones';
import { SectionHeader } from '@src/ui/SectionHeader';

import { DateTimeField } from '../fields/DateTimeField';
import { FieldRow } from '../fields/FieldRow';
import { SelectField } from '../fields/SelectField';

const TYPICAL_GATES_OPEN = '17:00';

const TIME_ZONE_OPTIONS = Object.entries(TIME_ZONES).map(([value, { label }]) => ({
  value,
  label,
}));

export function WhenFields({ seasons }) {
  const [seasonId, gatesOpen] = useWatch({ name: ['seasonId', 'gatesOpen'] });
  const year = seasons.find(({ id }) => id === seasonId)?.year;
  return (
    <>
      <SectionHeader title="When" />
      <FieldRow>
        <DateTimeField
          name="date"
          label="Date"
          mode="date"
          year={year}
          initialValue={DateTime.now().set({ year }).toISODate()}
        />
        <SelectField name="timezone" label="Time zone" options={TIME_ZONE_OPTIONS} />
      </FieldRow>
      <FieldRow minColumnWidth={130}>
        <DateTimeField
          name="gatesOpen"
          label="Gates open"
          mode="time"
          initialValue={TYPICAL_GATES_OPEN}
          dependentName="startTime"
        />
        <DateTimeField
          name="startTime"
          label="Start time"
          mode="time"
          initialValue={gatesOpen || TYPICAL_GATES_OPEN}
        />
      </FieldRow>
    </>
  );
}
