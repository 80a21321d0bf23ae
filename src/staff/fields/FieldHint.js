import { Text } from '@src/ui/Text';

/** A sentence that explains a group of fields. */
export function FieldHint(props) {
  return <Text variant="secondary" color="secondaryText" {...props} />;
}
