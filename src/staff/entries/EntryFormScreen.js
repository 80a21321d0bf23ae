import { useRef, useState } from 'react';
import { FormProvider } from 'react-hook-form';

import { getErrorMessage } from '@src/data/errorMessages';
import { Button } from '@src/ui/Button';
import { FooterBar } from '@src/ui/FooterBar';
import { ErrorNotice } from '@src/ui/Notice';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';

import { EntryFields } from './EntryFields';
import { useConfirmRepeats } from './useConfirmRepeats';

/** The last step of AddEntrySheet. Other props go to EntryFields. */
export function EntryFormScreen({ entryForm, pullClass, entries, onSubmit, onBack, ...props }) {
  const { form, vehicle, buildSubmission } = entryForm;
  const confirmRepeats = useConfirmRepeats(entries);
  const isRunning = useRef(false);
  const [error, setError] = useState(null);

  async function addEntry(values) {
    if (vehicle && !(await confirmRepeats([vehicle]))) return;
    await onSubmit(buildSubmission(values));
  }

  async function submitOnce() {
    if (isRunning.current) return;
    isRunning.current = true;
    setError(null);
    await form.handleSubmit(addEntry)().catch(setError);
    isRunning.current = false;
  }

  return (
    <StackScreen title={`Add to ${pullClass.name}`} onBack={onBack}>
      <FormProvider {...form}>
        <ScrollContent>
          <EntryFields entryForm={entryForm} vehicleType={pullClass.vehicleType} {...props} />
        </ScrollContent>
      </FormProvider>
      <FooterBar>
        {error && <ErrorNotice message={getErrorMessage(error)} />}
        <Button title="Add entry" isBusy={form.formState.isSubmitting} onPress={submitOnce} />
      </FooterBar>
    </StackScreen>
  );
}
