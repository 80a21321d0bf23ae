import { joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { BadgedRow } from '@src/ui/BadgedRow';
import { getEntryBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';

/** One line of a class's entry list. Other props go to ListRow. */
export function EntryRow({ entry, ...props }) {
  const styles = useStyles();
  const { hookOrder, driverName, vehicleName } = entry;
  const badge = getEntryBadge(entry);
  return (
    <BadgedRow
      title={driverName}
      titleColor={entry.scratched ? 'secondaryText' : 'text'}
      subtitle={vehicleName}
      label={joinPhrases(`Hook ${hookOrder}`, driverName, vehicleName, badge?.label)}
      leading={
        <Text variant="label" color="secondaryText" align="center" style={styles.hookOrder}>
          {hookOrder}
        </Text>
      }
      badge={badge}
      style={styles.row}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { backgroundColor: colors.background },
  hookOrder: { minWidth: 22 },
}));
