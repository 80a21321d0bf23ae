import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';

import { Badge } from './Badge';
import { Text } from './Text';

/** A ListRow's `footer`: a `badge` (Badge's props) before a line of `text`. */
export function BadgeLine({ badge, text }) {
  return (
    <View style={styles.line}>
      <Badge {...badge} />
      <Text variant="secondary" color="secondaryText">
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: spacing.xs,
  },
});
