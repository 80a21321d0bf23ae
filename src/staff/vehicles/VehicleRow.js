import { capitalizeText, joinDetails } from '@src/format/text';
import { ListRow } from '@src/ui/ListRow';

import { openRecord } from '../routes';

/** Names the owner if `record` has an `ownerName`. */
export function VehicleRow({ record: vehicle }) {
  return (
    <ListRow
      icon={vehicle.vehicleType}
      title={vehicle.name}
      subtitle={joinDetails(vehicle.ownerName, capitalizeText(vehicle.vehicleType))}
      hasChevron
      onPress={() => openRecord('vehicles', vehicle.id)}
    />
  );
}
