import { StyleSheet } from 'react-native';

import { openEventResults } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { LiveLink } from '@src/ui/LiveLink';

/** A link to the finished classes of each live event of `events`, which the archive leaves out. */
export function LiveEventLinks({ events, style }) {
  return events
    .filter((event) => event.status === 'live')
    .map((event) => (
      <LiveLink
        key={event.id}
        title={event.name}
        actionTitle="Results so far"
        onPress={() => openEventResults(event.id)}
        style={[styles.link, style]}
      />
    ));
}

const styles = StyleSheet.create({
  link: { marginBottom: spacing.md },
});
