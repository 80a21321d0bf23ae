import { VEHICLE_TYPES } from '@domain/enums';
import { capitalizeText } from '@src/format/text';

import { SegmentedField } from './SegmentedField';

const OPTIONS = VEHICLE_TYPES.map((value) => ({ value, label: capitalizeText(value) }));

export function VehicleTypeField({ name = 'vehicleType' }) {
  return <SegmentedField name={name} label="Vehicle type" options={OPTIONS} />;
}
