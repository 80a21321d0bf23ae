import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** An OptionList in a sheet that closes with the choice. */
export function OptionSheet({ options, value, onChange, onClose, ...props }) {
  function selectValue(nextValue) {
    onClose();
    onChange(nextValue);
  }

  return (
    <Sheet onClose={onClose} {...props}>
      <OptionList options={options} value={value} onChange={selectValue} />
    </Sheet>
  );
}
