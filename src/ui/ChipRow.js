import { useEffect, useRef, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, SCREEN_PADDING, radii, spacing } from '@src/theme/metrics';

import { IconButton } from './IconButton';
import { OptionSheet } from './OptionSheet';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useDisclosure } from './useDisclosure';

const MAX_COUNT_WITHOUT_SHEET = 6;
const SHEET_BUTTON_SPACE = spacing.sm + MIN_TOUCH_SIZE + SCREEN_PADDING;

function Chip({ label, detail, isSelected, maxWidth, ...props }) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      label={joinPhrases(label, detail)}
      aria-selected={isSelected}
      style={[styles.chip, isSelected && styles.selectedChip, { maxWidth }]}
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
 * A full-width row of `options` (`{ value, label, detail }`) that centers the selected one.
 * A long row also offers them in a sheet, under `sheetTitle`.
 */
export function ChipRow({ options, value, onChange, sheetTitle = 'Choose a class' }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const scrollView = useRef(null);
  const { width: windowWidth } = useWindowDimensions();
  const hasSheetButton = options.length > MAX_COUNT_WITHOUT_SHEET;
  const visibleWidth = windowWidth - (hasSheetButton ? SHEET_BUTTON_SPACE : 0);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value];

  function recordCenter(optionValue, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [optionValue]: x + width / 2 }));
  }

  useEffect(() => {
    if (selectedCenter === undefined) return;
    scrollView.current.scrollTo({ x: Math.max(0, selectedCenter - visibleWidth / 2) });
  }, [selectedCenter, visibleWidth]);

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
            maxWidth={visibleWidth - 2 * SCREEN_PADDING}
            onPress={() => onChange(option.value)}
            onLayout={({ nativeEvent }) => recordCenter(option.value, nativeEvent.layout)}
          />
        ))}
      </ScrollView>
      {hasSheetButton && (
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
