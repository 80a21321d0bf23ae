import { View } from 'react-native';

import { joinDetails, joinPhrases } from '@src/format/text';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { FittedTitle } from './FittedTitle';
import { Track } from './Track';

const TITLE_SIZE = 36;
const COMPACT_TITLE_SIZE = 26;

/** The overline and title, beside the figure and its label. */
function Headline({ hero, titleSize, figureVariant }) {
  const styles = useStyles();
  return (
    <>
      <View style={styles.line}>
        <View style={styles.overline}>
          {hero.icon && <Icon name={hero.icon} size={13} color="onHeroAccent" />}
          <Text variant="overline" color="onHeroAccent" numberOfLines={1} style={styles.start}>
            {hero.overline}
          </Text>
        </View>
        <Text variant="overline" color="onHeroSecondary">
          {hero.figureLabel}
        </Text>
      </View>
      <View style={styles.line}>
        <FittedTitle text={hero.title} maxFontSize={titleSize} />
        <Text variant={figureVariant} color="first">
          {hero.figure}
        </Text>
      </View>
    </>
  );
}

function SplitLine({ startText, endText, variant, endColor = 'onHeroSecondary' }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Text variant={variant} color="onHeroSecondary" numberOfLines={1} style={styles.start}>
        {startText}
      </Text>
      <Text variant={variant} color={endColor} numberOfLines={1} style={styles.end}>
        {endText}
      </Text>
    </View>
  );
}

/** No line wraps, so the card keeps its height from one driver to the next. */
function TwoColumnContent({ hero, track }) {
  const styles = useStyles();
  return (
    <>
      <Headline hero={hero} titleSize={TITLE_SIZE} figureVariant="heading" />
      <SplitLine startText={hero.subtitle} endText={hero.figureNote} />
      {track}
      {hero.lastHook && (
        <View style={styles.lastHook}>
          <SplitLine
            startText={hero.lastHook.text}
            endText={hero.lastHook.result}
            variant="secondaryStrong"
            endColor="onHero"
          />
        </View>
      )}
    </>
  );
}

function SingleColumnContent({ hero, track }) {
  const styles = useStyles();
  return (
    <>
      <Text variant="overline" color="onHeroAccent">
        {hero.overline}
      </Text>
      <Text variant="heading" color="onHero">
        {hero.title}
      </Text>
      <Text color="onHeroSecondary">{hero.subtitle}</Text>
      {hero.figureSentence && (
        <Text variant="secondaryStrong" color="first" style={styles.figureSentence}>
          {hero.figureSentence}
        </Text>
      )}
      {track}
      {hero.lastHook && (
        <Text variant="secondary" color="onHeroSecondary" style={styles.lastHook}>
          {joinDetails(hero.lastHook.text, hero.lastHook.result)}
        </Text>
      )}
    </>
  );
}

/** `hero` is the result of describeHero. */
export function ClassHero({ hero, liveClass: { status, progress }, trackLengthFt }) {
  const styles = useStyles();
  const Content = useIsTextLarge() ? SingleColumnContent : TwoColumnContent;
  const { overline, title, subtitle, figureSentence, lastHook } = hero;
  const label = joinPhrases(
    overline,
    title,
    subtitle,
    figureSentence,
    lastHook?.text,
    lastHook?.result,
  );
  const track = status !== 'cancelled' && (
    <Track pulls={progress.roundPulls} flaggedPull={progress.toBeat} lengthFt={trackLengthFt} />
  );
  return (
    <HeroCard accessible role="summary" aria-label={label} style={styles.card}>
      <Content hero={hero} track={track} />
    </HeroCard>
  );
}

/** The hero card as it stays at the top of a scrolled list. */
export function CompactClassHero({ hero }) {
  const styles = useStyles();
  return (
    <HeroCard style={styles.compactCard}>
      <Headline hero={hero} titleSize={COMPACT_TITLE_SIZE} figureVariant="figure" />
    </HeroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { paddingVertical: spacing.md },
  compactCard: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  overline: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  start: { flex: 1 },
  end: { maxWidth: '55%' },
  figureSentence: { marginTop: spacing.sm },
  lastHook: {
    marginTop: 6,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderColor: colors.heroOverlay,
  },
}));
