import { StyleSheet, View } from 'react-native';

import { spacing } from '@src/theme/metrics';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';

/** The line above the list. `favoriteText` shares it, so that it moves no row when it appears. */
export function CaptionLine({ caption, favoriteText }) {
  return (
    <View style={styles.line}>
      <Text variant="secondary" color="secondaryText" style={styles.text}>
        {caption}
      </Text>
      {Boolean(favoriteText) && (
        <View style={styles.favorite}>
          <Icon name="star" size={12} color="star" />
          <Text variant="secondaryStrong" style={styles.text}>
            {favoriteText}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  favorite: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
