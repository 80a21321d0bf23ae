import { Field } from '@src/ui/Field';
import { OptionSheet } from '@src/ui/OptionSheet';
import { SelectBox } from '@src/ui/SelectBox';
import { useDisclosure } from '@src/ui/useDisclosure';

import { useFormField } from './useFormField';

/** Chooses one of `options` (`{ value, label, detail }`) in a sheet. */
export function SelectField({ name, label, options }) {
  const { value, onChange, isReadOnly } = useFormField(name);
  const sheet = useDisclosure();
  return (
    <Field label={label}>
      <SelectBox
        label={label}
        text={options.find((option) => option.value === value).label}
        disabled={isReadOnly}
        onPress={sheet.open}
      />
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </Field>
  );
}
