import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';

import { Button } from './Button';
import { Text } from './Text';

/** `action` is `{ title, label, onPress }`, drawn as a link at the end of the line. */
export function SectionHeader({ title, action, style }) {
  return (
    <View style={[styles.header, style]}>
      <Text role="heading" variant="overline" color="secondaryText" style={styles.title}>
        {title}
      </Text>
      {action && <Button variant="link" isCompact style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', marginTop: spacing.sm },
  title: { flex: 1 },
  // The link keeps its full touch target without making the line taller.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
