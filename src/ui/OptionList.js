import { RowGroup } from './Card';
import { Icon } from './Icon';
import { ListRow } from './ListRow';

/** A card that chooses one of `options` (`{ value, label, detail, icon }`). */
export function OptionList({ options, value, onChange }) {
  return (
    <RowGroup role="radiogroup">
      {options.map((option) => (
        <ListRow
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          icon={option.icon}
          title={option.label}
          subtitle={option.detail}
          trailing={option.value === value && <Icon name="checkmark-circle" color="accent" />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </RowGroup>
  );
}
