import { StyleSheet } from 'react-native';

import { openEventResults } from '@src/navigation/routes';
import { MIN_TOUCH_SIZE } from '@src/theme/metrics';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

/** The width that a row's title leaves free for the link in its corner. */
export const RESULTS_LINK_WIDTH = 76;
const MAX_CORNER_TEXT_SCALE = 1.25;

/**
 * A sibling of the schedule row's button, because a screen reader cannot reach a control inside
 * another one. With `isInCorner` it lies over the row's top right corner, and otherwise under it.
 */
export function ResultsLink({ event, isInCorner }) {
  return (
    <Touchable
      role="link"
      label={`Results of ${event.name}`}
      onPress={() => openEventResults(event.id)}
      style={[styles.link, isInCorner && styles.corner]}
    >
      <Text
        variant="label"
        color="accent"
        {...(isInCorner && { maxFontSizeMultiplier: MAX_CORNER_TEXT_SCALE })}
      >
        Results
      </Text>
      <Icon name="chevron-forward" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 10,
  },
  corner: { position: 'absolute', top: 0, right: 0 },
});
