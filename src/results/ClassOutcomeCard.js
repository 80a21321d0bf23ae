import { StyleSheet, View } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { Card } from '@src/ui/Card';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { useIsTextLarge } from '@src/ui/useIsTextLarge';

import { describeMissingWinner, describeWin, formatWinnerNames } from './classResults';

const ICON_SIZE = 42;

const WINNER_COLORS = { overline: 'first', title: 'onHero', detail: 'onHeroSecondary' };
const PLAIN_COLORS = { overline: 'secondaryText', title: 'text', detail: 'secondaryText' };

function Outcome({ overline, title, detail, colors, children }) {
  const hasIcon = !useIsTextLarge();
  return (
    <View
      accessible
      role="heading"
      aria-label={joinPhrases(overline, title, detail)}
      style={styles.outcome}
    >
      <View style={styles.lines}>
        <Text variant="overline" color={colors.overline}>
          {overline}
        </Text>
        <Text variant="heading" color={colors.title}>
          {title}
        </Text>
        <Text color={colors.detail}>{detail}</Text>
      </View>
      {hasIcon && children}
    </View>
  );
}

/** Leads a finished class: its winner, or why it has none. `pullClass` comes from attachResults. */
export function ClassOutcomeCard({ pullClass, decimalCount, style }) {
  const { name, status, winners } = pullClass;
  if (winners.length > 0) {
    return (
      <HeroCard style={style}>
        <Outcome
          overline={`${name} ${winners.length > 1 ? 'co-winners' : 'winner'}`}
          title={formatWinnerNames(winners)}
          detail={describeWin(pullClass, decimalCount)}
          colors={WINNER_COLORS}
        >
          <Icon name="trophy" size={ICON_SIZE} color="first" />
        </Outcome>
      </HeroCard>
    );
  }

  const isRainedOut = status === 'cancelled';
  return (
    <Card isPadded style={style}>
      <Outcome
        overline={name}
        title={isRainedOut ? 'Rained out' : 'No winner'}
        detail={describeMissingWinner(pullClass)}
        colors={PLAIN_COLORS}
      >
        <Icon name={isRainedOut ? 'rainy' : 'flag-outline'} size={ICON_SIZE} color="info" />
      </Outcome>
    </Card>
  );
}

const styles = StyleSheet.create({
  outcome: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: 2 },
});
