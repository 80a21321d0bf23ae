import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useLeaveGuard } from '@src/navigation/useLeaveGuard';
import { showSuccessToast } from '@src/ui/toast';

import { useServerAction } from './useServerAction';

const isEqual = (a, b) => JSON.stringify(a) === JSON.stringify(b);

/** The state and the save of a RecordForm, whose props it takes. */
export function useRecordForm({ editTarget, schema, values, save, confirmSave, onInvalid }) {
  const [recordId] = useState(() => editTarget.record?.id ?? randomUUID());
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: values,
    shouldFocusError: false,
  });
  const { isDirty, defaultValues } = form.formState;
  const finish = useLeaveGuard(isDirty && !editTarget.isDeleted);
  const saving = useServerAction(save);
  // A save that timed out may have been applied, so its fields are sent again even if reverted.
  const sentNames = useRef(new Set());

  // An untouched form follows the server. A changed one keeps what was typed.
  useEffect(() => {
    if (!isDirty && !isEqual(values, defaultValues)) form.reset(values);
  }, [form, isDirty, values, defaultValues]);

  /** Fields that were not changed here are left out, so that changes made elsewhere survive. */
  function selectChangedFields(fields) {
    const isChanged = (name) =>
      sentNames.current.has(name) || !isEqual(form.getValues(name), defaultValues[name]);
    return Object.fromEntries(Object.entries(fields).filter(([name]) => isChanged(name)));
  }

  async function saveFields(parsedFields, successMessage) {
    const fields = editTarget.isNew ? parsedFields : selectChangedFields(parsedFields);
    const names = Object.keys(fields);
    if (names.length === 0) return finish();
    if (confirmSave && !(await confirmSave(fields))) return;

    names.forEach((name) => sentNames.current.add(name));
    saving.run(
      { id: recordId, isNew: editTarget.isNew, fields },
      {
        onSuccess: () => {
          showSuccessToast(successMessage);
          finish();
        },
      },
    );
  }

  function submit(successMessage) {
    Keyboard.dismiss();
    return form.handleSubmit((fields) => saveFields(fields, successMessage), onInvalid)();
  }

  return {
    form,
    recordId,
    submit,
    finish,
    isSaving: saving.isPending || saving.isSuccess,
    saveError: saving.error,
  };
}
