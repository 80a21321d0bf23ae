import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';

import { Text } from './Text';
import { Touchable } from './Touchable';

/** `options` are `{ value, label }`. */
export function SegmentedControl({ options, value, onChange, style }) {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <Text
                variant="label"
                color={isSelected ? 'background' : 'secondaryText'}
                align="center"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.mutedSurface,
  },
  segment: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, padding: spacing.xs },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button - 3,
  },
  selectedFace: { backgroundColor: colors.text },
}));
