import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { MAX_CONSOLE_TEXT_SCALE } from './Keypad';

/** A button whose text grows no further than the keypad's, so the driver's name keeps its room. */
export function HeroButton({ title, onPress }) {
  const styles = useStyles();
  return (
    <Touchable label={title} onPress={onPress} style={styles.button}>
      <Text variant="bodyStrong" color="onHero" maxFontSizeMultiplier={MAX_CONSOLE_TEXT_SCALE}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.heroOverlay,
  },
}));
