import { StyleSheet, View } from 'react-native';

import { SCREEN_PADDING, radii, spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';

/** Floats over the list while another class is pulling, and goes back to following the action. */
export function FollowLiveButton({ className, onPress }) {
  return (
    <View style={styles.overlay}>
      <Button
        title={`Follow live: ${className}`}
        icon="radio"
        isCompact
        onPress={onPress}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: SCREEN_PADDING,
    right: SCREEN_PADDING,
    bottom: spacing.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  button: { maxWidth: '100%', paddingHorizontal: spacing.xl, borderRadius: radii.round },
});
