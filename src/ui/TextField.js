import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { useTheme } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { TEXT_VARIANTS } from '@src/theme/typography';

import { Field, FieldBox } from './Field';

const { fontFamily, fontSize } = TEXT_VARIANTS.input.style;

/**
 * A labelled TextInput. With `isLabelHidden` the label is only spoken. Inside a Sheet, pass
 * BottomSheetTextInput as `Input`, so that the sheet rises with the keyboard.
 */
export function TextField({
  label,
  isLabelHidden,
  error,
  hasError = Boolean(error),
  hint,
  leading,
  trailing,
  Input = TextInput,
  onBlur,
  style,
  ...props
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Field label={isLabelHidden ? '' : label} error={error} hint={hint} style={style}>
      <FieldBox hasError={hasError} isReadOnly={props.readOnly} isFocused={isFocused}>
        {leading}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={TEXT_VARIANTS.input.maxScale}
          placeholderTextColor={colors.secondaryText}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, { color: colors.text }]}
          {...props}
        />
        {trailing}
      </FieldBox>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The box around the input shows the focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: spacing.md,
    fontFamily,
    fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});
