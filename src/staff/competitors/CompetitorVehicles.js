import { useCompetitorVehicles } from '@src/data/vehicles';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { SectionHeader } from '@src/ui/SectionHeader';

import { openNewRecord } from '../routes';
import { VehicleRow } from '../vehicles/VehicleRow';

export function CompetitorVehicles({ competitorId }) {
  const { data: vehicles = [] } = useCompetitorVehicles(competitorId);
  return (
    <>
      <SectionHeader title="Vehicles" />
      {vehicles.length > 0 && (
        <RowGroup>
          {vehicles.map((vehicle) => (
            <VehicleRow key={vehicle.id} record={vehicle} />
          ))}
        </RowGroup>
      )}
      <Button
        title="Add vehicle"
        icon="add"
        variant="secondary"
        onPress={() => openNewRecord('vehicles', { competitorId })}
      />
    </>
  );
}
