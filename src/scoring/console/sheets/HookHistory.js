import { useStaffName } from '@src/auth/useStaffName';
import { useHookRevisions } from '@src/data/hookRevisions';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatInstant } from '@src/format/dateTime';
import { joinDetails } from '@src/format/text';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { Notice } from '@src/ui/Notice';
import { SectionHeader } from '@src/ui/SectionHeader';
import { useNow } from '@src/ui/useNow';

import { describeHookValues } from '../../describeHook';
import { UPLOAD_STATUSES } from '../../uploads/UploadBadge';

const CLOCK_INTERVAL_MS = 60000;

const NOTICES_BY_STATUS = {
  loading: { icon: 'hourglass-outline', message: 'Loading earlier changes…' },
  offline: { icon: 'cloud-offline', message: 'Earlier changes show once you have a signal.' },
  error: { icon: 'alert-circle', message: 'Couldn’t load earlier changes. Open the hook again.' },
};

/** The revisions that are still on the phone, then the stored ones, newest first. */
function listRevisions(hookId, storedRevisions, queuedOperations) {
  const storedIds = new Set(storedRevisions.map(({ id }) => id));
  const queuedRevisions = queuedOperations
    .filter(({ operationId, payload }) => payload.hookId === hookId && !storedIds.has(operationId))
    .map(({ operationId, payload, uid, createdAtMs, problem }) => ({
      ...payload.values,
      id: operationId,
      recordedBy: uid,
      recordedAt: createdAtMs,
      uploadLabel: UPLOAD_STATUSES[problem?.status ?? 'pending'].label,
    }));
  return [
    ...queuedRevisions.reverse(),
    ...[...storedRevisions].sort((a, b) => b.revision - a.revision),
  ];
}

/** Who changed a hook, to what and when. */
export function HookHistory({ hookId, scoringClass: { event, decimalCount } }) {
  const { data = [], status } = useHookRevisions(hookId);
  const { queuedOperations } = useUploadQueue();
  const getStaffName = useStaffName();
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const revisions = listRevisions(hookId, data, queuedOperations);

  return (
    <>
      <SectionHeader title="History" />
      {revisions.length > 0 && (
        <RowGroup>
          {revisions.map((revision) => (
            <ListRow
              key={revision.id}
              title={describeHookValues(revision, decimalCount)}
              subtitle={joinDetails(
                `By ${getStaffName(revision.recordedBy)}`,
                formatInstant(revision.recordedAt, event.timezone, nowMs),
                revision.uploadLabel,
              )}
            />
          ))}
        </RowGroup>
      )}
      {status !== 'ready' && <Notice {...NOTICES_BY_STATUS[status]} />}
    </>
  );
}
