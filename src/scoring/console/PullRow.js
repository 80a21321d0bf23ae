import { StyleSheet, View } from 'react-native';

import { formatPull } from '@src/format/pull';
import { joinDetails, joinPhrases } from '@src/format/text';
import { MIN_ROW_HEIGHT, MIN_TOUCH_SIZE, spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { describeHookValues } from '../describeHook';
import { findHook, isCounted } from '../scoringClass';
import { UPLOAD_STATUSES, UploadBadge } from '../uploads/UploadBadge';
import { getProblemCause } from '../uploads/describeProblem';
import { getHookNumber } from './pullLists';

/** The hook's upload state, or the entry's if only that is queued. Null with nothing to report. */
function getUpload(entry, hook) {
  const queuedUpload = [hook?.upload, entry.upload].find(
    (upload) => upload && upload.status !== 'saved',
  );
  return queuedUpload ?? (isCounted(hook) ? hook.upload : null);
}

/**
 * One entry in one round, with its upload state. `isDense` leaves out the vehicle. A row with an
 * upload problem calls `onReview`, and any other `onSelect(pull)`.
 */
export function PullRow({ scoringClass, pull, isDense, onSelect, onReview }) {
  const { entry } = pull;
  const { decimalCount } = scoringClass;
  const hook = findHook(scoringClass, pull);
  const hasResult = isCounted(hook);
  const upload = getUpload(entry, hook);
  const cause = upload?.problem && getProblemCause(upload.problem);
  const absence = !hasResult && (entry.scratched ? 'Scratched' : hook && 'Voided');
  const details = joinDetails(entry.vehicleName, entry.exhibition && 'Exhibition');
  const label = joinPhrases(
    entry.driverName,
    details,
    hasResult ? describeHookValues(hook, decimalCount) : absence || 'No hook yet',
    upload && UPLOAD_STATUSES[upload.status].label,
    cause,
  );

  return (
    <Touchable
      label={label}
      onPress={cause ? onReview : () => onSelect(pull)}
      style={[styles.row, isDense && styles.denseRow]}
    >
      <Text variant="secondaryStrong" color="secondaryText" align="center" style={styles.number}>
        {getHookNumber(scoringClass, entry)}
      </Text>
      <View style={styles.body}>
        <View style={styles.line}>
          <View style={styles.names}>
            <Text variant="name" color={absence === 'Scratched' ? 'secondaryText' : 'text'}>
              {entry.driverName}
            </Text>
            {!isDense && (
              <Text variant="secondary" color="secondaryText">
                {joinDetails(details, hasResult && hook.dqReason)}
              </Text>
            )}
          </View>
          {upload && <UploadBadge status={upload.status} />}
        </View>
        {cause && (
          <Text variant="caption" color="accent">
            {cause}
          </Text>
        )}
      </View>
      {absence && <Badge label={absence} />}
      {hasResult && (
        <Text variant="figure" align="right" style={styles.figure}>
          {formatPull(hook, decimalCount)}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  denseRow: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.xs },
  number: { minWidth: 20 },
  body: { flex: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  names: { flexShrink: 1 },
  figure: { minWidth: 58 },
});
