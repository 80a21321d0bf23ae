import { StyleSheet } from 'react-native';

import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatCount } from '@src/format/text';
import { SCREEN_PADDING } from '@src/theme/metrics';
import { Notice } from '@src/ui/Notice';

/** Tells an account that may no longer score that its queued operations are not lost. */
export function KeptChangesNotice() {
  const { queuedCount } = useUploadQueue();
  if (queuedCount === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="time"
      message={`${formatCount(queuedCount, 'change')} not uploaded. This phone keeps your work until you are a scorekeeper again.`}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING },
});
