import { useState } from 'react';

import { ActionList } from '@src/ui/ActionList';
import { ModalScreen } from '@src/ui/ModalScreen';
import { OptionSheet } from '@src/ui/OptionSheet';
import { Sheet } from '@src/ui/Sheet';

import { DriverPicker } from './DriverPicker';
import { VehiclePicker } from './VehiclePicker';

function createHookOption(entry, index) {
  return { value: index, label: `Hook ${index + 1}`, detail: `Now ${entry.driverName}` };
}

/** The actions on one entry, with the pickers that three of them lead to. */
export function EntryMenu({ entry, entryClass, entryActions, onClose }) {
  const { pullClass, entries, hooks, pulledEntryIds, competitors, vehicles } = entryClass;
  const [step, setStep] = useState('menu');
  const hasHooks = hooks.some((hook) => hook.entryId === entry.id);
  // A hook counts even on a scratched entry, so a scratch after the pull would change nothing.
  const canToggleScratch = entry.scratched || !pulledEntryIds.has(entry.id);

  function closeAndRun(runAction) {
    onClose();
    runAction();
  }

  if (step === 'move') {
    return (
      <OptionSheet
        isOpen
        title={`Move ${entry.driverName}`}
        options={entries.map(createHookOption)}
        value={entries.indexOf(entry)}
        onChange={(index) => entryActions.moveToIndex(entry, index)}
        onClose={onClose}
      />
    );
  }

  if (step === 'driver') {
    return (
      <ModalScreen onRequestClose={onClose}>
        <DriverPicker
          competitors={competitors}
          vehicles={vehicles}
          onSelect={(driver) => closeAndRun(() => entryActions.changeDriver(entry, driver))}
          onBack={onClose}
        />
      </ModalScreen>
    );
  }

  if (step === 'vehicle') {
    return (
      <ModalScreen onRequestClose={onClose}>
        <VehiclePicker
          competitors={competitors}
          vehicles={vehicles}
          vehicleType={pullClass.vehicleType}
          driverId={entry.competitorId}
          onSelect={(vehicle) => closeAndRun(() => entryActions.changeVehicle(entry, vehicle))}
          onBack={onClose}
        />
      </ModalScreen>
    );
  }

  const pickerActions = [
    entries.length > 1 && {
      icon: 'swap-vertical',
      title: 'Move to another hook',
      onPress: () => setStep('move'),
    },
    {
      icon: 'person-outline',
      title: 'Change driver',
      subtitle: `A substitute drives ${entry.vehicleName}`,
      onPress: () => setStep('driver'),
    },
    {
      icon: pullClass.vehicleType,
      title: 'Change vehicle',
      subtitle: `${entry.driverName} drives another ${pullClass.vehicleType}`,
      onPress: () => setStep('vehicle'),
    },
  ];
  const directActions = [
    canToggleScratch && {
      icon: entry.scratched ? 'arrow-undo-outline' : 'remove-circle-outline',
      title: entry.scratched ? 'Undo scratch' : 'Scratch',
      onPress: () => entryActions.updateEntry(entry, { scratched: !entry.scratched }),
    },
    {
      icon: entry.exhibition ? 'trophy-outline' : 'eye-outline',
      title: entry.exhibition ? 'Pull for points' : 'Make it an exhibition',
      subtitle: entry.exhibition ? undefined : 'Takes no position or points',
      onPress: () => entryActions.updateEntry(entry, { exhibition: !entry.exhibition }),
    },
    !hasHooks && {
      icon: 'trash-outline',
      title: 'Remove entry',
      onPress: () => entryActions.removeEntry(entry),
    },
  ];

  return (
    <Sheet isOpen title={entry.driverName} subtitle={entry.vehicleName} onClose={onClose}>
      <ActionList actions={pickerActions} />
      <ActionList actions={directActions} onClose={onClose} />
    </Sheet>
  );
}
