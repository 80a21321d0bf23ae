import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted bar that says what is happening now (`title`) and where it leads (`actionTitle`). */
export function LiveLink({ title, actionTitle, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      label={`${title}, ${actionTitle.toLowerCase()}`}
      onPress={onPress}
      style={[styles.link, style]}
    >
      <Icon name="radio" size={18} color="accent" />
      <View style={styles.texts}>
        <Text variant="label" color="accent" style={styles.title}>
          {title}
        </Text>
        <Text variant="secondaryStrong" color="accent">
          {actionTitle}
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
  title: { flexShrink: 1 },
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
}));
