import { Card } from '@src/ui/Card';
import { Text } from '@src/ui/Text';

const NOTES_BY_STATUS = {
  loading: 'Loading…',
  offline: 'This loads as soon as you have a signal.',
  error: 'Couldn’t load this. Trying again shortly.',
};

/** Stands in for a section without rows: why its query has no data, or else `emptyText`. */
export function SectionNote({ status, emptyText }) {
  return (
    <Card isPadded>
      <Text color="secondaryText">{NOTES_BY_STATUS[status] ?? emptyText}</Text>
    </Card>
  );
}
