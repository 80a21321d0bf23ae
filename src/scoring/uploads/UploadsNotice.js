import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@src/data/errorMessages';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount } from '@src/format/text';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { ErrorNotice, Notice } from '@src/ui/Notice';
import { useDisclosure } from '@src/ui/useDisclosure';

import { UploadsSheet } from './UploadsSheet';

/** A bar under a screen's header while the queue holds anything, for any event. */
export function UploadsNotice() {
  const { loadStatus, problems, queuedCount } = useUploadQueue();
  const sheet = useDisclosure();

  if (loadStatus === 'unreadable') {
    const message = getErrorMessage({ code: 'upload-queue/unreadable' });
    return <ErrorNotice message={message} style={styles.notice} />;
  }

  const notice =
    problems.length > 0
      ? {
          tone: 'accent',
          icon: 'alert-circle',
          message: `${formatCount(problems.length, 'change')} not saved`,
        }
      : {
          tone: 'warning',
          icon: 'time',
          message: `${formatCount(queuedCount, 'change')} to upload`,
        };
  return (
    <>
      {queuedCount > 0 && (
        <Notice
          {...notice}
          action={<Button title="Review" variant="link" isCompact onPress={sheet.open} />}
          style={[styles.notice, styles.withAction]}
        />
      )}
      {sheet.isOpen && <UploadsSheet onClose={sheet.close} />}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
  withAction: { paddingRight: 0 },
});
