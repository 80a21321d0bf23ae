import { useMemo } from 'react';

import { CandidatePicker } from './CandidatePicker';
import { listRosterCandidates } from './candidates';

export function RosterPicker({ entryClass, onClose }) {
  const { competitors, vehicles, pullClass } = entryClass;
  const candidates = useMemo(
    () => listRosterCandidates({ competitors, vehicles, pullClass }),
    [competitors, vehicles, pullClass],
  );
  return (
    <CandidatePicker
      title={`Add to ${pullClass.name}`}
      entryClass={entryClass}
      candidates={candidates}
      emptyState={{
        icon: pullClass.vehicleType,
        title: `No ${pullClass.vehicleType}s on the roster`,
        message: 'Go back and choose “New driver or substitute” to create one on the spot.',
      }}
      onClose={onClose}
    />
  );
}
