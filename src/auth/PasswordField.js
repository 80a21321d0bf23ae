import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { IconButton } from '@src/ui/IconButton';
import { TextField } from '@src/ui/TextField';

/** The `password` field of a react-hook-form form, with a button that reveals it. */
export function PasswordField({ control, ...props }) {
  const { field, fieldState } = useController({ control, name: 'password' });
  const { ref, value, onChange, onBlur } = field;
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      ref={ref}
      label="Password"
      value={value}
      error={fieldState.error?.message}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      onChangeText={onChange}
      onBlur={onBlur}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          color="secondaryText"
          style={styles.revealButton}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  revealButton: { marginRight: -spacing.sm },
});
