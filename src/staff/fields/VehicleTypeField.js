import { VEHICLE_TYPES } from '@domain/enums';
import { capitalizeText } from '@src/format/text';

import { SegmentedField } from './SegmentedField';

const OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: capitalizeText(value) }));

/** `hasEntries` locks the type, since the vehicle and the class of an entry must share it. */
export function VehicleTypeField({ name = 'vehicleType', hasEntries }) {
  return (
    <SegmentedField
      name={name}
      label="Vehicle type"
      options={OPTIONS}
      isLocked={hasEntries}
      hint={hasEntries ? 'The type can’t change while it has entries.' : undefined}
    />
  );
}
