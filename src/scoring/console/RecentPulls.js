import { StyleSheet, View } from 'react-native';

import { formatCount } from '@src/format/text';
import { MIN_TOUCH_SIZE, spacing } from '@src/theme/metrics';
import { RowGroup } from '@src/ui/Card';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { PullRow } from './PullRow';
import { UndoButton } from './UndoButton';
import { listRecentPulls } from './pullLists';

/** The last `rowCount` hooks, over the way to all entries and Undo. */
export function RecentPulls({ scoringClass, rowCount, actions, onShowAll, ...rowProps }) {
  const allEntriesTitle = `All ${formatCount(scoringClass.entries.length, 'entry', 'entries')}`;
  return (
    <RowGroup>
      {listRecentPulls(scoringClass, rowCount).map((pull) => (
        <PullRow
          key={`${pull.entry.id}_${pull.attempt}`}
          scoringClass={scoringClass}
          pull={pull}
          isDense
          {...rowProps}
        />
      ))}
      <View key="footer" style={styles.footer}>
        <Touchable label={allEntriesTitle} onPress={onShowAll} style={styles.link}>
          <Text variant="bodyStrong" color="accent">
            {allEntriesTitle}
          </Text>
          {!actions.undoName && <Icon name="chevron-forward" size={18} color="secondaryText" />}
        </Touchable>
        <UndoButton actions={actions} variant="link" style={styles.undo} />
      </View>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap' },
  undo: { maxWidth: '100%' },
  link: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.md,
  },
});
