import * as Haptics from 'expo-haptics';
import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';
import { FooterBar } from '@src/ui/FooterBar';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

/** The keypad never scrolls, so its text may grow only as far as its keys have room. */
export const MAX_CONSOLE_TEXT_SCALE = 1.3;

const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', 'backspace'],
];
const KEY_LABELS = { '.': 'Decimal point', backspace: 'Delete digit' };

const DigitKeys = memo(function DigitKeys({ isCompact, dispatch }) {
  const styles = useStyles();

  function pressKey(key) {
    Haptics.selectionAsync();
    dispatch({ type: 'pressKey', key });
  }

  return (
    <View style={[styles.digits, isCompact && styles.compactDigits]}>
      {KEY_ROWS.map((keys) => (
        <View key={keys[0]} style={[styles.row, isCompact && styles.compactGap]}>
          {keys.map((key) => (
            <Touchable
              key={key}
              label={KEY_LABELS[key] ?? key}
              onPress={() => pressKey(key)}
              onLongPress={
                key === 'backspace' ? () => dispatch({ type: 'clearDistance' }) : undefined
              }
              style={[styles.key, !isCompact && styles.tallKey]}
            >
              {key === 'backspace' ? (
                <Icon name="backspace-outline" size={26} />
              ) : (
                <Text variant="key" maxFontSizeMultiplier={MAX_CONSOLE_TEXT_SCALE}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
});

function ToggleKey({ label, shortLabel = label, icon, isOn, isCompact, onPress }) {
  const styles = useStyles();
  const color = isOn ? 'background' : 'text';
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={isOn}
      onPress={onPress}
      style={[styles.key, isCompact ? styles.sideToggle : styles.toggle, isOn && styles.activeKey]}
    >
      <Icon name={isOn ? icon : `${icon}-outline`} size={18} color={color} />
      <Text
        variant={isCompact ? 'label' : 'name'}
        color={color}
        align="center"
        maxFontSizeMultiplier={MAX_CONSOLE_TEXT_SCALE}
      >
        {isCompact ? shortLabel : label}
      </Text>
    </Touchable>
  );
}

/** With `isCompact` the two toggles move beside the digits, which saves a row on a short screen. */
export function Keypad({ form, isCompact, dispatch, onDisqualify, onSave }) {
  const styles = useStyles();
  const saveTitle = form.mode === 'editing' ? 'Save change' : 'Save hook';

  function toggleDisqualified() {
    dispatch({ type: 'toggleDisqualified' });
    if (!form.disqualified) onDisqualify();
  }

  return (
    <FooterBar style={isCompact && styles.compactBar}>
      <View style={isCompact ? styles.compactKeys : styles.keys}>
        <View style={isCompact ? styles.sideToggles : styles.row}>
          <ToggleKey
            label="Full pull"
            icon="flag"
            isOn={form.fullPull}
            isCompact={isCompact}
            onPress={() => dispatch({ type: 'toggleFullPull' })}
          />
          <ToggleKey
            label="Disqualified"
            shortLabel="DQ"
            icon="close-circle"
            isOn={form.disqualified}
            isCompact={isCompact}
            onPress={toggleDisqualified}
          />
        </View>
        <DigitKeys isCompact={isCompact} dispatch={dispatch} />
      </View>
      <Touchable
        label={saveTitle}
        onPress={onSave}
        style={[styles.save, !isCompact && styles.tallKey]}
      >
        <Text variant="header" color="onBrand" maxFontSizeMultiplier={MAX_CONSOLE_TEXT_SCALE}>
          {saveTitle}
        </Text>
      </Touchable>
    </FooterBar>
  );
}

const COMPACT_GAP = 5;

const useStyles = createThemedStyles((colors) => {
  const face = {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  };
  return {
    keys: { gap: spacing.sm },
    digits: { gap: spacing.sm },
    row: { flexDirection: 'row', gap: spacing.sm },
    key: { ...face, flex: 1, backgroundColor: colors.key },
    tallKey: { minHeight: 52 },
    toggle: { flexDirection: 'row', gap: spacing.sm },
    activeKey: { backgroundColor: colors.text },
    save: { ...face, backgroundColor: colors.brand },
    compactBar: { gap: COMPACT_GAP, paddingTop: spacing.sm },
    compactKeys: { flexDirection: 'row-reverse', gap: COMPACT_GAP },
    compactDigits: { flex: 3, gap: COMPACT_GAP },
    compactGap: { gap: COMPACT_GAP },
    sideToggles: { flex: 1, gap: COMPACT_GAP },
    sideToggle: { gap: spacing.xs },
  };
});
