import { useState } from 'react';

import { Button } from '@src/ui/Button';
import { Dialog } from '@src/ui/Dialog';
import { ModalScreen } from '@src/ui/ModalScreen';
import { useDisclosure } from '@src/ui/useDisclosure';

import { DriverPicker } from './DriverPicker';
import { EntryFormScreen } from './EntryFormScreen';
import { VehiclePicker } from './VehiclePicker';
import { useEntryForm } from './useEntryForm';

const NO_RECORDS = [];

/**
 * Adds one entry at the end of `entries`, with any driver and vehicle or new ones. It closes when
 * `onSubmit({ entry, newCompetitor, newVehicle })` resolves, and keeps the form if that rejects.
 */
export function AddEntrySheet({
  event,
  pullClass,
  entries,
  competitors = NO_RECORDS,
  vehicles = NO_RECORDS,
  onSubmit,
  onClose,
}) {
  const entryForm = useEntryForm({ event, pullClass, entries, vehicles });
  const discardDialog = useDisclosure();
  // The first step asks for the driver too, but Back there closes the sheet.
  const [step, setStep] = useState('start');
  const { isDirty } = entryForm.form.formState;

  function goBack() {
    if (step === 'driver' || step === 'vehicle') setStep('form');
    else if (isDirty) discardDialog.open();
    else onClose();
  }

  function selectDriver(driver) {
    entryForm.selectDriver(driver);
    setStep('form');
  }

  function selectVehicle(vehicle) {
    entryForm.selectVehicle(vehicle);
    setStep('form');
  }

  async function submitAndClose(submission) {
    await onSubmit(submission);
    onClose();
  }

  return (
    <ModalScreen onRequestClose={goBack}>
      {(step === 'start' || step === 'driver') && (
        <DriverPicker
          competitors={competitors}
          vehicles={vehicles}
          onSelect={selectDriver}
          onCreate={() => selectDriver(null)}
          onBack={goBack}
        />
      )}
      {step === 'vehicle' && (
        <VehiclePicker
          competitors={competitors}
          vehicles={vehicles}
          vehicleType={pullClass.vehicleType}
          driverId={entryForm.driver?.id}
          onSelect={selectVehicle}
          onCreate={() => selectVehicle(null)}
          onBack={goBack}
        />
      )}
      {step === 'form' && (
        <EntryFormScreen
          entryForm={entryForm}
          pullClass={pullClass}
          entries={entries}
          competitors={competitors}
          onChooseDriver={() => setStep('driver')}
          onChooseVehicle={() => setStep('vehicle')}
          onSubmit={submitAndClose}
          onBack={goBack}
        />
      )}
      {discardDialog.isOpen && (
        <Dialog
          title="Discard this entry?"
          message="What you typed will be lost."
          onClose={discardDialog.close}
        >
          <Button title="Discard" onPress={onClose} />
          <Button title="Keep editing" variant="secondary" onPress={discardDialog.close} />
        </Dialog>
      )}
    </ModalScreen>
  );
}
