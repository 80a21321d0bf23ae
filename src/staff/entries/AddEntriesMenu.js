import { useState } from 'react';

import { writeWalkUpEntry } from '@src/data/writes/scoringEntries';
import { useServices } from '@src/services/ServicesProvider';
import { ActionList } from '@src/ui/ActionList';
import { ModalScreen } from '@src/ui/ModalScreen';
import { Sheet } from '@src/ui/Sheet';

import { AddEntrySheet } from './AddEntrySheet';
import { PreviousEventPicker } from './PreviousEventPicker';
import { RosterPicker } from './RosterPicker';

/** The three ways to add entries, and the picker of the chosen one. */
export function AddEntriesMenu({ entryClass, onClose }) {
  const { firebase } = useServices();
  const [step, setStep] = useState('menu');

  if (step === 'single') {
    const saveEntry = (payload) => writeWalkUpEntry(firebase, { uid: entryClass.uid, payload });
    return <AddEntrySheet {...entryClass} onSubmit={saveEntry} onClose={onClose} />;
  }

  if (step !== 'menu') {
    const Picker = step === 'roster' ? RosterPicker : PreviousEventPicker;
    return (
      <ModalScreen onRequestClose={onClose}>
        <Picker entryClass={entryClass} onClose={onClose} />
      </ModalScreen>
    );
  }

  const actions = [
    {
      icon: 'people-outline',
      title: 'From the roster',
      subtitle: 'Pick several at once',
      onPress: () => setStep('roster'),
    },
    {
      icon: 'copy-outline',
      title: 'Copy from the previous event',
      subtitle: 'Then leave out who isn’t here',
      onPress: () => setStep('previous'),
    },
    {
      icon: 'person-add-outline',
      title: 'New driver or substitute',
      subtitle: 'Any driver on any vehicle, or new ones',
      onPress: () => setStep('single'),
    },
  ];
  return (
    <Sheet isOpen title="Add entries" subtitle="They go last in the order." onClose={onClose}>
      <ActionList actions={actions} />
    </Sheet>
  );
}
