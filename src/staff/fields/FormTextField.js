import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { TextField } from '@src/ui/TextField';

import { useFormField } from './useFormField';

const NEXT_KEY_PROPS = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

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
        {...(!props.multiline && NEXT_KEY_PROPS)}
        {...props}
      />
    </View>
  );
}
