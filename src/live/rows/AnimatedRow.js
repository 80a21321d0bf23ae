import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  Easing,
  LinearTransition,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { SCREEN_PADDING } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';

import { FLASH_DURATION_MS } from './useFlashingIds';

/** Reanimated skips it when the phone asks for reduced motion. */
export const SLIDE_TRANSITION = LinearTransition.duration(350);

const FADE = { duration: FLASH_DURATION_MS, easing: Easing.in(Easing.cubic) };

/** With reduced motion the tint does not fade, and stays until the flash ends. */
function Flash() {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withTiming(0, FADE));
  }, [isMotionReduced, opacity]);

  return <Animated.View testID="row-flash" style={[styles.flash, fadeStyle]} />;
}

/** A row of AnimatedRowGroup. It slides when its index changes. A new `changeKey` restarts a flash. */
export function AnimatedRow({ isFlashing, changeKey, children }) {
  const styles = useStyles();
  return (
    <Animated.View layout={SLIDE_TRANSITION} style={[styles.row, isFlashing && styles.raisedRow]}>
      {isFlashing && <Flash key={changeKey} />}
      {children}
    </Animated.View>
  );
}

/** Not virtualized: a class has a bounded size, and a recycled row could neither slide nor flash. */
export function AnimatedRowGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View style={styles.rows}>{children}</View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { marginHorizontal: SCREEN_PADDING },
  // Clips the last row's divider.
  rows: { marginBottom: -1 },
  row: { borderBottomWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  raisedRow: { zIndex: 1 },
  flash: { position: 'absolute', inset: 0, backgroundColor: colors.accentTint },
}));
