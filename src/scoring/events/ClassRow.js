import { StyleSheet, View } from 'react-native';

import { formatAttempt } from '@src/format/pull';
import { formatCount, joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { ActionList } from '@src/ui/ActionList';
import { BadgeLine } from '@src/ui/BadgeLine';
import { IconButton } from '@src/ui/IconButton';
import { ListRow } from '@src/ui/ListRow';
import { Sheet } from '@src/ui/Sheet';
import { CLASS_STATUSES } from '@src/ui/StatusBadge';
import { useDisclosure } from '@src/ui/useDisclosure';

import { listStatusActions } from '../listStatusActions';
import { openConsole } from '../routes';

function describeProgress({ status, progress }) {
  const { attempt, isPullOff, pulledCount, totalCount } = progress;
  if (totalCount === 0) return 'No entries yet';
  if (status !== 'pulling') return formatCount(progress.ranking.length, 'entry', 'entries');
  return joinPhrases(isPullOff && formatAttempt(attempt), `${pulledCount} of ${totalCount} pulled`);
}

/** A class of the event. The row opens its console, and the button beside it its status moves. */
export function ClassRow({ scoringClass, statusMoves }) {
  const { pullClass, status } = scoringClass;
  const sheet = useDisclosure();
  const actions = listStatusActions(scoringClass, statusMoves);
  const progressText = describeProgress(scoringClass);

  return (
    <View style={styles.row}>
      <ListRow
        icon={pullClass.vehicleType}
        title={pullClass.name}
        label={joinPhrases(pullClass.name, CLASS_STATUSES[status].label, progressText)}
        footer={<BadgeLine badge={CLASS_STATUSES[status]} text={progressText} />}
        hasChevron={actions.length === 0}
        onPress={() => openConsole(scoringClass)}
        style={styles.link}
      />
      {actions.length > 0 && (
        <IconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${pullClass.name}`}
          color="secondaryText"
          onPress={sheet.open}
          style={styles.button}
        />
      )}
      <Sheet title={pullClass.name} isOpen={sheet.isOpen} onClose={sheet.close}>
        <ActionList actions={actions} onClose={sheet.close} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  link: { flex: 1, paddingVertical: spacing.md },
  button: { marginRight: spacing.xs },
});
