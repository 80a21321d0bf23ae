import { View } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';

import { useIsTextLarge } from '../useIsTextLarge';
import { FittedTitle } from './FittedTitle';
import { Track } from './Track';

const TITLE_SIZE = 36;
const COMPACT_TITLE_SIZE = 26;

function EyebrowLine({ hero: { icon, eyebrow, figureLabel }, numberOfLines }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <View style={styles.eyebrow}>
        {icon && <Icon name={icon} size={13} color="onHeroAccent" />}
        <Text
          variant="overline"
          color="onHeroAccent"
          numberOfLines={numberOfLines}
          style={styles.stretchedText}
        >
          {eyebrow}
        </Text>
      </View>
      <Text variant="overline" color="onHeroSecondary">
        {figureLabel}
      </Text>
    </View>
  );
}

function LastHookLine({ lastHook: { text, result }, numberOfLines }) {
  const styles = useStyles();
  return (
    <View style={[styles.line, styles.lastHook]}>
      <Text
        variant="secondary"
        color="onHeroSecondary"
        numberOfLines={numberOfLines}
        style={styles.stretchedText}
      >
        {text}
      </Text>
      <Text
        variant="secondaryStrong"
        color="onHero"
        align="right"
        numberOfLines={numberOfLines}
        style={styles.figureNote}
      >
        {result}
      </Text>
    </View>
  );
}

/** `hero` is the result of describeHero. Its lines do not wrap, so that its height is constant. */
export function ClassHero({ hero, liveClass: { status, progress }, trackLengthFt }) {
  const styles = useStyles();
  const numberOfLines = useIsTextLarge() ? undefined : 1;
  const label = joinPhrases(
    hero.eyebrow,
    hero.title,
    hero.subtitle,
    hero.figureSentence,
    hero.lastHook?.text,
    hero.lastHook?.result,
  );
  return (
    <HeroCard accessible role="summary" aria-label={label} style={styles.card}>
      <EyebrowLine hero={hero} numberOfLines={numberOfLines} />
      <View style={styles.line}>
        <FittedTitle text={hero.title} maxFontSize={TITLE_SIZE} />
        <Text variant="heading" color="first">
          {hero.figure}
        </Text>
      </View>
      <View style={styles.line}>
        <Text color="onHeroSecondary" numberOfLines={numberOfLines} style={styles.stretchedText}>
          {hero.subtitle}
        </Text>
        <Text
          color="onHeroSecondary"
          align="right"
          numberOfLines={numberOfLines}
          style={styles.figureNote}
        >
          {hero.figureNote}
        </Text>
      </View>
      {status !== 'cancelled' && (
        <Track pulls={progress.roundPulls} flaggedPull={progress.toBeat} lengthFt={trackLengthFt} />
      )}
      {hero.lastHook && <LastHookLine lastHook={hero.lastHook} numberOfLines={numberOfLines} />}
    </HeroCard>
  );
}

/** The hero card as it stays at the top of a scrolled list. */
export function CompactClassHero({ hero }) {
  const styles = useStyles();
  return (
    <HeroCard style={styles.compactCard}>
      <EyebrowLine hero={hero} numberOfLines={1} />
      <View style={styles.line}>
        <FittedTitle text={hero.title} maxFontSize={COMPACT_TITLE_SIZE} />
        <Text variant="figure" color="first">
          {hero.figure}
        </Text>
      </View>
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.md },
  compactCard: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  eyebrow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  stretchedText: { flex: 1 },
  figureNote: { maxWidth: '55%' },
  lastHook: {
    marginTop: 6,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.heroOverlay,
  },
}));
