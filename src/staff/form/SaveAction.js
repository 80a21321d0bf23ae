import { useFormState } from 'react-hook-form';

import { useConnection } from '@src/data/connection/useConnection';
import { getErrorMessage } from '@src/data/errorMessages';
import { Button } from '@src/ui/Button';
import { ErrorNotice, Notice } from '@src/ui/Notice';

function SaveNotice({ error }) {
  const { isOnline } = useConnection();
  const { errors } = useFormState();
  if (Object.keys(errors).length > 0) {
    return <ErrorNotice message="Fix the marked fields to save." />;
  }
  if (!isOnline) {
    const advice = 'No connection. Keep this open and save when you’re back online.';
    const message = error ? `Couldn’t save. ${advice}` : advice;
    return <Notice tone={error ? 'accent' : 'warning'} icon="cloud-offline" message={message} />;
  }
  if (!error) return null;
  return <ErrorNotice message={`Couldn’t save. ${getErrorMessage(error)}`} />;
}

export function SaveAction({ title, error, isSaving, onPress }) {
  return (
    <>
      <SaveNotice error={error} />
      <Button title={title} isBusy={isSaving} onPress={onPress} />
    </>
  );
}
