import { StyleSheet } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { Badge } from '@src/ui/Badge';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { getEntryBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';

export function EntryRow({ entry, hookNumber, ...props }) {
  const badge = getEntryBadge(entry);
  return (
    <ListRow
      title={entry.driverName}
      titleColor={entry.scratched ? 'secondaryText' : 'text'}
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
