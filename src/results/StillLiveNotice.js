import { StyleSheet } from 'react-native';

import { formatCount } from '@src/format/text';
import { openLive } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { Notice } from '@src/ui/Notice';

export function StillLiveNotice({ eventId, unfinishedCount }) {
  return (
    <Notice
      tone="accent"
      icon="radio"
      message={`${formatCount(unfinishedCount, 'class', 'classes')} still to finish`}
      action={
        <Button
          title="Follow live"
          variant="link"
          isCompact
          onPress={() => openLive({ eventId })}
          style={styles.button}
        />
      }
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
  button: { maxWidth: '50%', marginRight: -spacing.md },
});
