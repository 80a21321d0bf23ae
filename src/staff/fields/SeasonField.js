import { Picker } from '@react-native-picker/picker';
import { Platform } from 'react-native';

import { joinDetails } from '@src/format/text';
import { createThemedStyles, useTheme } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { TEXT_VARIANTS } from '@src/theme/typography';
import { Button } from '@src/ui/Button';
import { Field, FieldBox } from '@src/ui/Field';
import { SelectBox } from '@src/ui/SelectBox';
import { Sheet } from '@src/ui/Sheet';
import { useDisclosure } from '@src/ui/useDisclosure';

import { useFormField } from './useFormField';

const LABEL = 'Season';
const { fontFamily, fontSize } = TEXT_VARIANTS.input.style;

function formatSeason({ year, name }) {
  return joinDetails(!name.includes(year) && year, name);
}

function NativeSeasonPicker({ seasons, value, onChange, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Picker
      accessibilityLabel={LABEL}
      mode="dropdown"
      selectedValue={value}
      dropdownIconColor={colors.secondaryText}
      itemStyle={styles.wheelItem}
      onValueChange={onChange}
      style={style}
    >
      {seasons.map((season) => (
        <Picker.Item
          key={season.id}
          value={season.id}
          label={formatSeason(season)}
          style={styles.dropdownItem}
        />
      ))}
    </Picker>
  );
}

/** The `seasonId` field. The native picker is a wheel on iOS, so there it opens in a sheet. */
export function SeasonField({ seasons, isLocked, dependentName, onSeasonChange }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  const { value, onChange, isReadOnly } = useFormField('seasonId', { isLocked, dependentName });
  const season = seasons.find(({ id }) => id === value);
  const isFixed = isReadOnly || seasons.length === 1;

  function selectSeason(seasonId) {
    if (seasonId === value) return;
    onChange(seasonId);
    onSeasonChange?.();
  }

  const pickerProps = { seasons, value, onChange: selectSeason };
  return (
    <Field label={LABEL}>
      {isFixed || Platform.OS === 'ios' ? (
        <SelectBox
          label={LABEL}
          text={season && formatSeason(season)}
          disabled={isFixed}
          onPress={sheet.open}
        />
      ) : (
        <FieldBox style={styles.dropdownBox}>
          <NativeSeasonPicker {...pickerProps} style={styles.dropdown} />
        </FieldBox>
      )}
      <Sheet title={LABEL} hasWheel isOpen={sheet.isOpen} onClose={sheet.close}>
        <NativeSeasonPicker {...pickerProps} />
        <Button title="Done" onPress={sheet.close} />
      </Sheet>
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => {
  const text = { fontFamily, fontSize, color: colors.text };
  return {
    // The dropdown has its own inner padding.
    dropdownBox: { paddingHorizontal: spacing.sm },
    dropdown: {
      ...text,
      flex: 1,
      minWidth: 0,
      minHeight: 46,
      borderWidth: 0,
      backgroundColor: colors.surface,
    },
    dropdownItem: { ...text, backgroundColor: colors.surface },
    wheelItem: { ...text, fontSize: 20 },
  };
});
