import { useStaffName } from '@src/auth/useStaffName';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';

import { describeHookValues } from '../describeHook';

/** Both values of a conflicting hook. `onChoose` receives 'local' or 'server'. */
export function ConflictChoice({ problem: { localValues, serverHook }, decimalCount, onChoose }) {
  const getStaffName = useStaffName();
  return (
    <RowGroup>
      <ListRow
        icon="phone-portrait-outline"
        title={`Keep ${describeHookValues(localValues, decimalCount)}`}
        subtitle="Entered on this phone"
        hasChevron
        onPress={() => onChoose('local')}
      />
      <ListRow
        icon="cloud-done-outline"
        title={`Keep ${describeHookValues(serverHook, decimalCount)}`}
        subtitle={`Saved by ${getStaffName(serverHook.recordedBy)}`}
        hasChevron
        onPress={() => onChoose('server')}
      />
    </RowGroup>
  );
}
