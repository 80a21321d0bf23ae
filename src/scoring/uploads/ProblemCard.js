import { StyleSheet, View } from 'react-native';

import { DEFAULT_SEASON_OPTIONS } from '@domain/seasonOptions';
import { useEvent } from '@src/data/events';
import { useSeason } from '@src/data/seasons';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount, joinDetails } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Card } from '@src/ui/Card';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { ErrorNotice } from '@src/ui/Notice';
import { Text } from '@src/ui/Text';

import { describeHookValues } from '../describeHook';
import { runWithErrorToast } from '../runWithErrorToast';
import { ConflictChoice } from './ConflictChoice';
import { getProblemCause, getProblemTitle } from './describeProblem';

function buildDiscardQuestion(problem) {
  const dependentCount = problem.discardCount - 1;
  const dependents =
    dependentCount > 0 ? `, with ${formatCount(dependentCount, 'later change')} to it` : '';
  return {
    title: 'Discard this change?',
    message: `${getProblemTitle(problem)} is only on this phone. It will be gone for good${dependents}.`,
    confirmTitle: 'Discard for good',
  };
}

/** One operation that the server did not take, with the decisions that settle it. */
export function ProblemCard({ problem }) {
  const { operationId, status, localValues, canTakeOver } = problem;
  const { retry, discard, resolveConflict } = useUploadQueue();
  const confirm = useConfirm();
  const { data: event } = useEvent(problem.eventId);
  const { data: season } = useSeason(event?.seasonId);
  const decimalCount = (season ?? DEFAULT_SEASON_OPTIONS).distanceDecimalCount;
  const isConflict = status === 'conflict';

  async function confirmDiscard() {
    if (await confirm(buildDiscardQuestion(problem))) runWithErrorToast(() => discard(operationId));
  }

  return (
    <Card isPadded style={styles.card}>
      <View>
        <Text variant="name">{getProblemTitle(problem)}</Text>
        <Text variant="secondary" color="secondaryText">
          {joinDetails(
            !isConflict && localValues && describeHookValues(localValues, decimalCount),
            event === null ? 'Deleted event' : event?.name,
          )}
        </Text>
      </View>
      <ErrorNotice message={`${getProblemCause(problem)}${isConflict ? ' Which is right?' : ''}`} />
      {isConflict ? (
        <ConflictChoice
          problem={problem}
          decimalCount={decimalCount}
          onChoose={(choice) => runWithErrorToast(() => resolveConflict(operationId, choice))}
        />
      ) : (
        <View style={styles.buttons}>
          <Button
            title="Discard"
            variant="secondary"
            onPress={confirmDiscard}
            style={styles.button}
          />
          <Button
            title={canTakeOver ? 'Take over and retry' : 'Retry'}
            onPress={() =>
              runWithErrorToast(() => retry([operationId], { shouldTakeOver: canTakeOver }))
            }
            style={styles.button}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
