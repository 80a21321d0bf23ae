import { Button } from '@src/ui/Button';
import { OptionList } from '@src/ui/OptionList';
import { Sheet } from '@src/ui/Sheet';

import { ROLE_OPTIONS } from './roles';

/** What a scorekeeper can do for `colleague`. Each action closes the sheet first. */
export function ColleagueSheet({ colleague, onChangeRole, onSendReset, onRemove, onClose }) {
  function closeAndRun(action) {
    onClose();
    action();
  }

  return (
    <Sheet isOpen title="Colleague" subtitle={colleague.email} onClose={onClose}>
      <OptionList
        options={ROLE_OPTIONS}
        value={colleague.role}
        onChange={(role) => closeAndRun(() => onChangeRole(role))}
      />
      <Button
        title="Send password link"
        variant="secondary"
        icon="mail-outline"
        onPress={() => closeAndRun(onSendReset)}
      />
      <Button
        title="Remove from team"
        variant="danger"
        icon="person-remove-outline"
        onPress={() => closeAndRun(onRemove)}
      />
    </Sheet>
  );
}
