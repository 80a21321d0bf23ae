import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { z } from 'zod';

import { getErrorMessage } from '@src/data/errorMessages';
import { useServices } from '@src/services/ServicesProvider';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { HeroCard } from '@src/ui/HeroCard';
import { ErrorNotice } from '@src/ui/Notice';
import { useBottomInset } from '@src/ui/Screen';
import { Text } from '@src/ui/Text';

import { EmailField } from './EmailField';
import { emailSchema } from './emailSchema';
import { PasswordField } from './PasswordField';
import { usePasswordReset } from './usePasswordReset';

// Keeps an error and the Sign in button above the keyboard, under the focused field.
const KEYBOARD_OFFSET = 140;

const signInSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password'),
});

export function SignInForm() {
  const { authClient } = useServices();
  const sendPasswordReset = usePasswordReset();
  const paddingBottom = useBottomInset() + spacing.xxl;
  const { control, getValues, handleSubmit, setFocus, trigger } = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: '', password: '' },
  });
  // Without gcTime the mutation cache would hold the password for five minutes.
  const signIn = useMutation({
    mutationFn: ({ email, password }) => authClient.signIn(email, password),
    gcTime: 0,
  });
  const passwordReset = useMutation({ mutationFn: sendPasswordReset });
  const submitForm = handleSubmit((credentials) => signIn.mutate(credentials));

  async function requestPasswordReset() {
    if (await trigger('email', { shouldFocus: true })) {
      passwordReset.mutate(emailSchema.parse(getValues('email')));
    }
  }

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <HeroCard style={styles.hero}>
        <Text variant="overline" color="onHeroAccent">
          Association staff
        </Text>
        <Text variant="title" color="onHero">
          Run the pull
        </Text>
        <Text color="onHeroSecondary">
          Set up the season and score events. Fans never need an account.
        </Text>
      </HeroCard>
      <EmailField
        control={control}
        autoComplete="username"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} returnKeyType="go" onSubmitEditing={submitForm} />
      {signIn.isError && <ErrorNotice message={getErrorMessage(signIn.error)} />}
      <Button title="Sign in" isBusy={signIn.isPending} onPress={submitForm} />
      <Button
        title="Forgot password?"
        variant="link"
        isCompact
        isBusy={passwordReset.isPending}
        onPress={requestPasswordReset}
      />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: SCREEN_PADDING },
  hero: { gap: spacing.xs, paddingVertical: spacing.xxl },
});
