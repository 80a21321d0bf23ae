import { Sheet } from '@src/ui/Sheet';

import { RoundList } from '../RoundList';

export function EntriesSheet({ scoringClass, openSheet, onClose }) {
  return (
    <Sheet
      isOpen
      title={scoringClass.pullClass.name}
      subtitle="Tap an entry to correct, call or scratch it."
      onClose={onClose}
    >
      <RoundList
        scoringClass={scoringClass}
        onSelect={(pull) => openSheet('pull', pull)}
        onReview={() => openSheet('uploads')}
      />
    </Sheet>
  );
}
