import { View } from 'react-native';

import { TextField } from '@src/ui/TextField';

import { useFormField } from './useFormField';

/** A TextField of a RecordForm. It has no `maxLength`, which would cut pasted text silently. */
export function FormTextField({ name, isLocked, ...props }) {
  const { value, onChange, error, isReadOnly, anchorProps } = useFormField(name, { isLocked });
  return (
    <View {...anchorProps}>
      <TextField
        value={value}
        error={error?.message}
        readOnly={isReadOnly}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={onChange}
        {...props}
      />
    </View>
  );
}
