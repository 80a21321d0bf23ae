import { StyleSheet } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { getEntryBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';

/** An entry that has pulled is ranked, so it does not show as scratched. */
export function EntryRow({ entry, hookNumber, hasPulled, ...props }) {
  const isScratched = entry.scratched && !hasPulled;
  const badge = getEntryBadge({ ...entry, scratched: isScratched });
  return (
    <ListRow
      title={entry.driverName}
      titleColor={isScratched ? 'secondaryText' : 'text'}
      subtitle={entry.vehicleName}
      label={joinPhrases(entry.driverName, entry.vehicleName, `hook ${hookNumber}`, badge?.label)}
      leading={
        <Text variant="figure" color="secondaryText" align="center" style={styles.hookNumber}>
          {hookNumber}
        </Text>
      }
      trailing={
        <>
          {badge && <Badge {...badge} style={styles.badge} />}
          <Icon name="ellipsis-horizontal" color="secondaryText" />
        </>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  hookNumber: { minWidth: 28 },
  badge: { maxWidth: '45%' },
});
