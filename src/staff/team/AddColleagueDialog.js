import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';

import { ROLES } from '@domain/enums';
import { EmailField } from '@src/auth/EmailField';
import { emailSchema } from '@src/auth/emailSchema';
import { setRole } from '@src/data/callables';
import { getErrorMessage } from '@src/data/errorMessages';
import { useServices } from '@src/services/ServicesProvider';
import { Button } from '@src/ui/Button';
import { Dialog } from '@src/ui/Dialog';
import { Field } from '@src/ui/Field';
import { ErrorNotice } from '@src/ui/Notice';
import { OptionList } from '@src/ui/OptionList';
import { showErrorToast, showSuccessToast } from '@src/ui/toast';

import { ROLE_OPTIONS } from './roles';

// With large text on a small phone, the dialog has no room for an icon beside "Scorekeeper".
const DIALOG_ROLE_OPTIONS = ROLE_OPTIONS.map(({ icon, ...option }) => option);

function createColleagueSchema(staffUsers) {
  const isNewEmail = (email) => staffUsers.every((staffUser) => staffUser.email !== email);
  return z.object({
    email: emailSchema.refine(isNewEmail, 'This colleague is already on the team'),
    role: z.enum(ROLES),
  });
}

export function AddColleagueDialog({ staffUsers, onClose }) {
  const { firebase, authClient } = useServices();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createColleagueSchema(staffUsers)),
    defaultValues: { email: '', role: 'staff' },
  });

  // The account exists by now, so a failure here must not read as a failure to add it.
  async function sendInvitation(email) {
    try {
      await authClient.sendPasswordReset(email);
      showSuccessToast(`Added. ${email} gets a link to choose a password.`);
    } catch {
      showErrorToast(`Added, but the e-mail wasn’t sent. Tap ${email} to send it again.`);
    }
  }

  const addition = useMutation({
    async mutationFn({ email, role }) {
      const { isNewAccount } = await setRole(firebase, { email, role });
      if (isNewAccount) await sendInvitation(email);
      else showSuccessToast(`${email} is on the team.`);
    },
    onSuccess: onClose,
  });

  return (
    <Dialog
      title="Add a colleague"
      message="They get an e-mail with a link to choose a password."
      onClose={onClose}
    >
      <EmailField control={control} autoComplete="off" autoFocus />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <Field label="Role">
            <OptionList
              options={DIALOG_ROLE_OPTIONS}
              value={field.value}
              onChange={field.onChange}
            />
          </Field>
        )}
      />
      {addition.isError && <ErrorNotice message={getErrorMessage(addition.error)} />}
      <Button
        title="Add to team"
        isBusy={addition.isPending}
        onPress={handleSubmit((colleague) => addition.mutate(colleague))}
      />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}
