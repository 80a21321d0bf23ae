import { View } from 'react-native';

import { groupBy } from '@domain/collections';
import { useEventWinners } from '@src/data/results';
import { formatVenue } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { formatCount, joinDetails, joinPhrases } from '@src/format/text';
import { openEventResults } from '@src/navigation/routes';
import { createThemedStyles } from '@src/theme/ThemeProvider';
import { spacing } from '@src/theme/metrics';
import { HeroCard } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';
import { Touchable } from '@src/ui/Touchable';

import { formatWinnerNames } from './classResults';

const MAX_CLASS_COUNT = 3;

function listClassWinners(winners) {
  return [...groupBy(winners, (winner) => winner.classId)]
    .map(([classId, classWinners]) => ({
      classId,
      className: classWinners[0].className,
      names: formatWinnerNames(classWinners),
    }))
    .sort((a, b) => a.className.localeCompare(b.className));
}

/** The season's most recent final event, with its first few class winners once they have loaded. */
export function LatestEventCard({ event }) {
  const styles = useStyles();
  const classWinners = listClassWinners(useEventWinners(event.id).data ?? []);
  const listedWinners = classWinners.slice(0, MAX_CLASS_COUNT);
  const remainingCount = classWinners.length - listedWinners.length;
  const venue = formatVenue(event);
  const label = joinPhrases(
    event.name,
    formatDate(event.date, 'long'),
    venue,
    ...listedWinners.map(({ className, names }) => `${className} won by ${names}`),
  );

  return (
    <Touchable label={label} onPress={() => openEventResults(event.id)} style={styles.button}>
      <HeroCard style={styles.card}>
        <Text variant="overline" color="onHeroAccent">
          {joinDetails('Latest', formatDate(event.date, 'short'))}
        </Text>
        <Text variant="title" color="onHero">
          {event.name}
        </Text>
        <Text color="onHeroSecondary">{venue}</Text>
        <View style={styles.winners}>
          {listedWinners.map(({ classId, className, names }) => (
            <View key={classId} style={styles.line}>
              <Icon name="trophy" size={15} color="first" />
              <View style={styles.winner}>
                <Text variant="bodyStrong" color="onHero" style={styles.text}>
                  {names}
                </Text>
                <Text variant="secondary" color="onHeroSecondary" style={styles.text}>
                  {className}
                </Text>
              </View>
            </View>
          ))}
          <View style={styles.line}>
            <Text variant="label" color="onHeroAccent" style={styles.text}>
              {remainingCount > 0
                ? `${formatCount(remainingCount, 'more winner')} in the full results`
                : 'See full results'}
            </Text>
            <Icon name="chevron-forward" size={15} color="onHeroAccent" />
          </View>
        </View>
      </HeroCard>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { marginBottom: spacing.md },
  card: { gap: 2 },
  winners: {
    gap: spacing.sm,
    marginTop: 10,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.heroOverlay,
  },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  winner: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  text: { flexShrink: 1 },
}));
