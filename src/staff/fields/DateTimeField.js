import { View } from 'react-native';

import { useServices } from '@src/services/ServicesProvider';
import { Field } from '@src/ui/Field';

import { useFormField } from './useFormField';

/** Takes the `mode`, `initialValue` and `year` of the DateTimeInput service. */
export function DateTimeField({ name, label, dependentName, ...props }) {
  const { DateTimeInput } = useServices();
  const { value, onChange, error, isReadOnly, anchorProps } = useFormField(name, { dependentName });
  return (
    <View {...anchorProps}>
      <Field label={label} error={error?.message}>
        <DateTimeInput
          label={label}
          value={value}
          hasError={Boolean(error)}
          disabled={isReadOnly}
          onChange={onChange}
          {...props}
        />
      </Field>
    </View>
  );
}
