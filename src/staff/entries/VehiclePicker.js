import { useMemo } from 'react';

import { getFullName } from '@domain/competitorNames';
import { compareByName } from '@src/data/comparators';
import { Button } from '@src/ui/Button';
import { ListRow } from '@src/ui/ListRow';

import { PickerScreen } from './PickerScreen';

const getSearchTexts = ({ vehicle, ownerName }) => [vehicle.name, ownerName];

function listVehicleItems({ competitors, vehicles, vehicleType, driverId }) {
  const namesById = new Map(competitors.map((owner) => [owner.id, getFullName(owner)]));
  const isOwn = (vehicle) => Number(vehicle.competitorId === driverId);
  return vehicles
    .filter((vehicle) => vehicle.vehicleType === vehicleType)
    .sort((a, b) => isOwn(b) - isOwn(a) || compareByName(a, b))
    .map((vehicle) => ({
      id: vehicle.id,
      vehicle,
      ownerName: namesById.get(vehicle.competitorId) ?? '',
    }));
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
    () => listVehicleItems({ competitors, vehicles, vehicleType, driverId }),
    [competitors, vehicles, vehicleType, driverId],
  );

  function renderRow({ vehicle, ownerName }) {
    return (
      <ListRow
        icon={vehicleType}
        title={vehicle.name}
        subtitle={ownerName}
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
