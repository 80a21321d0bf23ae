import { useMemo } from 'react';

import { buildRoster, getDriverSearchTexts } from '@src/competitors/rosterItems';
import { joinDetails } from '@src/format/text';
import { Avatar } from '@src/ui/Avatar';
import { Button } from '@src/ui/Button';
import { ListRow } from '@src/ui/ListRow';

import { PickerScreen } from './PickerScreen';

const EMPTY_STATE = {
  icon: 'people-outline',
  title: 'No drivers yet',
  message: 'Nobody on the roster is active.',
};

/** Chooses an active driver. With `onCreate` it also offers a new one. */
export function DriverPicker({ competitors, vehicles, onSelect, onCreate, onBack }) {
  const drivers = useMemo(
    () => buildRoster(competitors, vehicles).filter((driver) => driver.active),
    [competitors, vehicles],
  );

  function renderRow(driver) {
    return (
      <ListRow
        title={driver.name}
        subtitle={joinDetails(driver.hometown, driver.vehicleNames.join(', '))}
        leading={<Avatar name={driver.name} />}
        hasChevron
        onPress={() => onSelect(driver)}
      />
    );
  }

  return (
    <PickerScreen
      title="Who is driving?"
      searchLabel="Search drivers"
      items={drivers}
      getSearchTexts={getDriverSearchTexts}
      renderRow={renderRow}
      emptyState={EMPTY_STATE}
      footer={
        onCreate && <Button title="New driver" icon="add" variant="secondary" onPress={onCreate} />
      }
      onBack={onBack}
    />
  );
}
