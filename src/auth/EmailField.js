import { useController } from 'react-hook-form';

import { TextField } from '@src/ui/TextField';

/** The `email` field of a react-hook-form form. */
export function EmailField({ control, ...props }) {
  const { field, fieldState } = useController({ control, name: 'email' });
  return (
    <TextField
      ref={field.ref}
      label="E-mail"
      value={field.value}
      error={fieldState.error?.message}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      {...props}
    />
  );
}
