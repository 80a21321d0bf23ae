import { StyleSheet } from 'react-native';

import { formatInstant } from '@src/format/dateTime';
import { SCREEN_PADDING, spacing } from '@src/theme/metrics';
import { Notice } from '@src/ui/Notice';

/** `receivedAt` is the time of the last server snapshot, shown in the event's `timezone`. */
export function ReconnectingNotice({ receivedAt, timezone, nowMs }) {
  return (
    <Notice
      tone="warning"
      icon="cloud-offline"
      message={`Reconnecting… last update ${formatInstant(receivedAt, timezone, nowMs)}`}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_PADDING, marginBottom: spacing.md },
});
