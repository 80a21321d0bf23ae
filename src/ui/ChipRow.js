import { useEffect, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, radii, spacing } from '@src/theme/metrics';

import { IconButton } from './IconButton';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisclosure } from './useDisclosure';

const MAX_COUNT_WITHOUT_SHEET = 6;
// Part of the previous chip stays in view, as a hint that the row scrolls.
const SCROLL_MARGIN = 64;

export function Chip({ label, detail, isSelected, role = 'tab', ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={joinPhrases(label, detail)}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip]}
      {...props}
    >
      <Text variant="label" color={isSelected ? 'onBrand' : 'text'}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="caption" color={isSelected ? 'onBrand' : 'secondaryText'}>
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

/**
 * A full-width row of `options` (`{ value, label, detail }`) that keeps the selected one in view.
 * A long row also offers them in a sheet, under `sheetTitle`.
 */
export function ChipRow({ options, value, onChange, sheetTitle = 'Choose a class' }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const scrollView = useRef(null);
  const offsetsByValue = useRef(new Map());

  function scrollToOffset(offset, animated) {
    scrollView.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN), animated });
  }

  function recordOffset(optionValue, offset) {
    offsetsByValue.current.set(optionValue, offset);
    if (optionValue === value) scrollToOffset(offset, false);
  }

  useEffect(() => {
    if (offsetsByValue.current.has(value)) scrollToOffset(offsetsByValue.current.get(value), true);
  }, [value]);

  return (
    <View style={styles.row}>
      <ScrollView
        ref={scrollView}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            detail={option.detail}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => recordOffset(option.value, nativeEvent.layout.x)}
          />
        ))}
      </ScrollView>
      {options.length > MAX_COUNT_WITHOUT_SHEET && (
        <IconButton
          icon="list"
          label={sheetTitle}
          onPress={sheet.open}
          style={styles.sheetButton}
        />
      )}
      <OptionSheet
        title={sheetTitle}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.md },
  chips: { gap: spacing.sm, paddingHorizontal: SCREEN_PADDING },
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.brand, backgroundColor: colors.brand },
  sheetButton: {
    marginLeft: spacing.sm,
    marginRight: SCREEN_PADDING,
    borderRadius: radii.chip,
    backgroundColor: colors.mutedSurface,
  },
}));
