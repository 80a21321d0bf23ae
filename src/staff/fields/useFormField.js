import { useCallback } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useRecordFormContext } from '../form/RecordFormContext';

/**
 * Connects a control to the field `name` of its RecordForm. Spread `anchorProps` on the View that
 * an error should scroll to. `dependentName` is validated again when this field changes.
 */
export function useFormField(name, { isLocked, dependentName } = {}) {
  const { isReadOnly, registerAnchor } = useRecordFormContext();
  const { field, fieldState, formState } = useController({ name });
  const { trigger } = useFormContext();
  const anchorRef = useCallback(
    (view) => (view ? registerAnchor(name, view) : undefined),
    [name, registerAnchor],
  );

  function changeValue(value) {
    field.onChange(value);
    if (dependentName && formState.isSubmitted) trigger(dependentName);
  }

  return {
    value: field.value,
    onChange: changeValue,
    error: fieldState.error,
    isReadOnly: isReadOnly || Boolean(isLocked),
    // Android would drop a View that only groups others, and it could not be measured.
    anchorProps: { ref: anchorRef, collapsable: false },
  };
}
