import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Badge } from '@src/ui/Badge';
import { ListRow } from '@src/ui/ListRow';

const TITLE = 'Scoring console';

export function ScoringRow() {
  const { queuedCount, problems } = useUploadQueue();
  const queuedText = queuedCount > 0 && `${queuedCount} to upload`;
  const problemText = problems.length > 0 && `${problems.length} not saved`;
  return (
    <ListRow
      icon="flag-outline"
      title={TITLE}
      subtitle="Record hooks and finalize classes"
      label={joinPhrases(TITLE, queuedText, problemText)}
      footer={
        queuedText && (
          <View style={styles.badges}>
            <Badge label={queuedText} tone="warning" icon="time" />
            {problemText && <Badge label={problemText} tone="accent" icon="alert-circle" />}
          </View>
        )
      }
      hasChevron
      onPress={() => router.push('/staff/scoring')}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
