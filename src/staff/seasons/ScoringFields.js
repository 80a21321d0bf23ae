import { Notice } from '@src/ui/Notice';
import { SectionHeader } from '@src/ui/SectionHeader';

import { FormTextField } from '../fields/FormTextField';
import { SegmentedField } from '../fields/SegmentedField';
import { PointsTableField } from './PointsTableField';

const POINTS_BASIS_OPTIONS = [
  { value: 'driver', label: 'Driver', hint: 'Standings rank drivers, whatever they drive.' },
  { value: 'vehicle', label: 'Vehicle', hint: 'Standings rank vehicles, whoever drives them.' },
];

const DECIMAL_COUNT_OPTIONS = [
  { value: 2, label: 'Hundredths', hint: 'Hooks are entered and shown like 304.25 ft.' },
  { value: 3, label: 'Thousandths', hint: 'Hooks are entered and shown like 304.246 ft.' },
];

export function ScoringFields({ isLocked }) {
  return (
    <>
      <SectionHeader title="Points" />
      {isLocked && (
        <Notice
          tone="info"
          icon="lock-closed"
          message="Points and scoring options are locked, because an event of this season is final."
        />
      )}
      <PointsTableField isLocked={isLocked} />
      <FormTextField
        name="showUpPoints"
        label="Show-up points"
        inputMode="numeric"
        hint="Added for every entry that hooks, even if it’s disqualified."
        isLocked={isLocked}
      />

      <SectionHeader title="Scoring options" />
      <SegmentedField
        name="pointsBasis"
        label="Points go to the"
        options={POINTS_BASIS_OPTIONS}
        isLocked={isLocked}
      />
      <FormTextField
        name="countedEventLimit"
        label="Best events counted"
        placeholder="All"
        inputMode="numeric"
        hint="Only this many events count toward a total, so 6 drops the worst of 7."
        isLocked={isLocked}
      />
      <SegmentedField
        name="distanceDecimalCount"
        label="Distances in"
        options={DECIMAL_COUNT_OPTIONS}
        isLocked={isLocked}
      />
      <FormTextField
        name="rainOutPoints"
        label="Rain-out points"
        inputMode="numeric"
        hint="Each entry gets these when its class is rained out, unless scratched or exhibition."
        isLocked={isLocked}
      />
    </>
  );
}
