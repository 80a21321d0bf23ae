import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@src/ui/Text';

// The mean width of a Bebas Neue character, in font sizes, with a margin for wide letters.
const CHARACTER_WIDTH_RATIO = 0.39;
const MIN_FONT_SIZE = 17;
const LINE_HEIGHT_RATIO = 1.1;

/**
 * A name in the largest type, up to `maxFontSize`, that fits its width. Its height is the same for
 * every name, so the list under the hero card stays where it is from one driver to the next.
 */
export function FittedTitle({ text, maxFontSize }) {
  const [width, setWidth] = useState(Infinity);
  const fittedSize = Math.floor(width / (text.length * CHARACTER_WIDTH_RATIO));
  const fontSize = Math.min(maxFontSize, Math.max(MIN_FONT_SIZE, fittedSize));
  const height = Math.round(maxFontSize * LINE_HEIGHT_RATIO);
  const lineHeight = Math.round(fontSize * LINE_HEIGHT_RATIO);

  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={[styles.box, { height }]}
    >
      <Text
        variant="title"
        color="onHero"
        allowFontScaling={false}
        numberOfLines={Math.floor(height / lineHeight)}
        style={{ fontSize, lineHeight }}
      >
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
});
