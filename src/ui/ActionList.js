import { RowGroup } from './Card';
import { ListRow } from './ListRow';

/** A sheet's `actions`, each `{ icon, title, subtitle, onPress }` or falsy. A press first calls `onClose`. */
export function ActionList({ actions, onClose }) {
  const availableActions = actions.filter(Boolean);
  if (availableActions.length === 0) return null;
  return (
    <RowGroup>
      {availableActions.map(({ onPress, ...action }) => (
        <ListRow
          key={action.title}
          {...action}
          onPress={() => {
            onClose?.();
            onPress();
          }}
        />
      ))}
    </RowGroup>
  );
}
