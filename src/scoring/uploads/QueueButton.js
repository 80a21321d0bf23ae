import { StyleSheet, useWindowDimensions } from 'react-native';

import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { joinDetails } from '@src/format/text';
import { MIN_TOUCH_SIZE } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { Touchable } from '@src/ui/Touchable';

// In points at the default text size. A narrower header has room for the count only.
const MIN_WIDTH_FOR_WORDS = 375;

function describeQueue({ problems, queuedCount }, isOffline) {
  if (problems.length > 0) {
    const count = problems.length;
    return { label: `${count} not saved`, count, tone: 'accent', icon: 'alert-circle' };
  }
  // Every save is queued for a moment, and a badge for that would make the header flicker.
  if (!isOffline && queuedCount <= 1) return null;
  return {
    label: joinDetails(isOffline && 'Offline', queuedCount > 0 && `${queuedCount} to upload`),
    count: queuedCount,
    tone: 'warning',
    icon: isOffline ? 'cloud-offline' : 'cloud-upload',
  };
}

/** The state of the connection and the upload queue, for the console's header. */
export function QueueButton({ isOffline, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const summary = describeQueue(useUploadQueue(), isOffline);
  if (!summary) return null;

  const { label, count, tone, icon } = summary;
  const hasRoomForWords = width / fontScale >= MIN_WIDTH_FOR_WORDS;
  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <Badge label={hasRoomForWords || count === 0 ? label : count} tone={tone} icon={icon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
