import { useController } from 'react-hook-form';

import { TextField } from '@src/ui/TextField';

/** The `email` field of a react-hook-form form. */
export function EmailField({ control, ...props }) {
  const { field, fieldState } = useController({ control, name: 'email' });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      label="E-mail"
      value={value}
      error={fieldState.error?.message}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      onChangeText={onChange}
      onBlur={onBlur}
      {...props}
    />
  );
}
