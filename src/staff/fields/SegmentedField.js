import { Field } from '@src/ui/Field';
import { SegmentedControl } from '@src/ui/SegmentedControl';
import { SelectBox } from '@src/ui/SelectBox';

import { useFormField } from './useFormField';

/** Chooses one of two or three `options` (`{ value, label, hint }`), and explains the chosen one. */
export function SegmentedField({ name, label, options, isLocked, hint }) {
  const { value, onChange, isReadOnly } = useFormField(name, { isLocked });
  const selectedOption = options.find((option) => option.value === value);
  return (
    <Field label={label} hint={hint ?? selectedOption.hint}>
      {isReadOnly ? (
        <SelectBox label={label} text={selectedOption.label} disabled />
      ) : (
        <SegmentedControl options={options} value={value} onChange={onChange} />
      )}
    </Field>
  );
}
