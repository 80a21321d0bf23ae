import { Keyboard, StyleSheet } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';

import { FieldBox } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Looks like an input that holds `text`, and opens a picker when pressed. */
export function SelectBox({ label, text, icon = 'chevron-down', hasError, disabled, onPress }) {
  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  const spokenLabel = joinPhrases(label, text);
  if (disabled) {
    return (
      <FieldBox isReadOnly hasError={hasError} accessible aria-label={spokenLabel}>
        <Text variant="input" style={styles.text}>
          {text}
        </Text>
      </FieldBox>
    );
  }
  return (
    <Touchable label={spokenLabel} onPress={openPicker}>
      <FieldBox hasError={hasError}>
        <Text variant="input" color={text ? 'text' : 'secondaryText'} style={styles.text}>
          {text || 'Choose'}
        </Text>
        <Icon name={icon} size={18} color="secondaryText" />
      </FieldBox>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, paddingVertical: spacing.sm },
});
