import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SCREEN_PADDING } from '@src/theme/metrics';
import { useBottomInset } from '@src/ui/Screen';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

const MAX_LETTER_HEIGHT = 28;

/** A strip of initials beside a list. A tap, or a finger sliding along it, selects one. */
export function LetterIndex({ letters, onSelect }) {
  const [height, setHeight] = useState(0);
  const marginBottom = useBottomInset();

  const slideGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate(({ y }) => {
      const letter = letters[Math.floor((y / height) * letters.length)];
      if (letter) onSelect(letter);
    });

  return (
    <GestureDetector gesture={slideGesture}>
      <View
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        style={[styles.index, { maxHeight: letters.length * MAX_LETTER_HEIGHT, marginBottom }]}
      >
        {letters.map((letter) => (
          <Touchable
            key={letter}
            label={`Jump to ${letter}`}
            onPress={() => onSelect(letter)}
            style={styles.letter}
          >
            <Text variant="caption" color="accent" maxFontSizeMultiplier={1}>
              {letter}
            </Text>
          </Touchable>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // The strip covers the list's right margin.
  index: { width: 36, marginLeft: -SCREEN_PADDING },
  letter: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
