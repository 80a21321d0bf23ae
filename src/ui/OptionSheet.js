import { OptionList } from './OptionList';
import { Sheet } from './Sheet';

/** Chooses one of `options` (`{ value, label, detail, icon }`) and closes. */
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
