import { useConfirm } from '@src/ui/ConfirmProvider';

import { findRepeatedVehicleNames } from './entryList';

/** Returns `confirmRepeats(vehicles)`, which asks before a vehicle joins `entries` a second time. */
export function useConfirmRepeats(entries) {
  const confirm = useConfirm();
  return async function confirmRepeats(vehicles) {
    const names = findRepeatedVehicleNames(entries, vehicles);
    if (names.length === 0) return true;
    return confirm({
      title: `Enter ${names.join(', ')} twice?`,
      message:
        'A vehicle normally pulls once in a class. Each entry gets its own hook and position.',
      confirmTitle: 'Enter twice',
    });
  };
}
