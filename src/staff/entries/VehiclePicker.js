import { useMemo } from 'react';

import { compareByName } from '@src/data/comparators';
import { Button } from '@src/ui/Button';
import { ListRow } from '@src/ui/ListRow';

import { addOwnerNames } from '../vehicles/addOwnerNames';
import { PickerScreen } from './PickerScreen';

const getSearchTexts = (vehicle) => [vehicle.name, vehicle.ownerName];

function listVehicles({ competitors, vehicles, vehicleType, driverId }) {
  const isOwn = (vehicle) => Number(vehicle.competitorId === driverId);
  return addOwnerNames(vehicles, competitors)
    .filter((vehicle) => vehicle.vehicleType === vehicleType)
    .sort((a, b) => isOwn(b) - isOwn(a) || compareByName(a, b));
}

/**
 * Chooses anyone's vehicle of `vehicleType`, with the driver's own listed first. With `onCreate` it
 * also offers a new one.
 */
export function VehiclePicker({
  competitors,
  vehicles,
  vehicleType,
  driverId,
  onSelect,
  onCreate,
  onBack,
}) {
  const items = useMemo(
    () => listVehicles({ competitors, vehicles, vehicleType, driverId }),
    [competitors, vehicles, vehicleType, driverId],
  );

  function renderRow(vehicle) {
    return (
      <ListRow
        icon={vehicleType}
        title={vehicle.name}
        subtitle={vehicle.ownerName}
        hasChevron
        onPress={() => onSelect(vehicle)}
      />
    );
  }

  return (
    <PickerScreen
      title={`Which ${vehicleType}?`}
      searchLabel="Search vehicle or owner"
      items={items}
      getSearchTexts={getSearchTexts}
      renderRow={renderRow}
      emptyState={{
        icon: vehicleType,
        title: `No ${vehicleType}s yet`,
        message: `This class takes only ${vehicleType}s, and the roster has none.`,
      }}
      footer={
        onCreate && (
          <Button title={`New ${vehicleType}`} icon="add" variant="secondary" onPress={onCreate} />
        )
      }
      onBack={onBack}
    />
  );
}
