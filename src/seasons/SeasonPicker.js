import { joinDetails } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { MIN_TOUCH_SIZE, radii, spacing } from '@src/theme/metrics';
import { MAX_HEADER_SCALE } from '@src/theme/typography';
import { Icon } from '@src/ui/Icon';
import { OptionSheet } from '@src/ui/OptionSheet';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';
import { useDisclosure } from '@src/ui/useDisclosure';

function createOption(season) {
  return {
    value: season.id,
    label: String(season.year),
    detail: joinDetails(season.name, season.isCurrent && 'Current season'),
  };
}

/** `selection` is the result of useSelectedSeason. */
export function SeasonPicker({ selection: { seasons, season, selectSeason } }) {
  const styles = useStyles();
  const sheet = useDisclosure();
  if (!season) return null;

  return (
    <>
      <Touchable label={`Season ${season.year}`} onPress={sheet.open} style={styles.button}>
        <Text variant="bodyStrong" maxFontSizeMultiplier={MAX_HEADER_SCALE}>
          {season.year}
        </Text>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      <OptionSheet
        title="Choose a season"
        options={seasons.map(createOption)}
        value={season.id}
        onChange={selectSeason}
        isOpen={sheet.isOpen}
        onClose={sheet.close}
      />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.mutedSurface,
  },
}));
