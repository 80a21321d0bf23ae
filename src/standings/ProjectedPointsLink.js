import { View } from 'react-native';

import { openLive } from '@src/navigation/routes';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

/** Leads to the Points view of Live while the class is pulling at the event. */
export function ProjectedPointsLink({ eventId, classId }) {
  const styles = useStyles();
  return (
    <Touchable
      label="Pulling now, see projected points"
      onPress={() => openLive({ eventId, classId, view: 'points' })}
      style={styles.link}
    >
      <Icon name="radio" size={18} color="accent" />
      <View style={styles.texts}>
        <Text variant="label" color="accent">
          Pulling now
        </Text>
        <Text variant="secondaryStrong" color="accent">
          See projected points
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} color="accent" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
