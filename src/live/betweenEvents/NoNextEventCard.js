import { StyleSheet, View } from 'react-native';

import { openTab } from '@src/navigation/routes';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { Text } from '@src/ui/Text';

const SEASON_OVER = {
  icon: 'trophy',
  title: 'The season is over',
  message: 'Thanks for pulling with us. The next schedule shows up here once it’s posted.',
  buttonTitle: 'See final standings',
  path: '/standings',
};

const SCHEDULE_COMPLETE = {
  icon: 'trophy',
  title: 'No more pulls scheduled',
  message: 'That’s the season so far. If another event is posted, its countdown starts here.',
  buttonTitle: 'See the standings',
  path: '/standings',
};

const NOTHING_SCHEDULED = {
  icon: 'calendar',
  title: 'No pulls coming up',
  message: 'The countdown starts as soon as the next event is posted.',
  buttonTitle: 'See the schedule',
  path: '/schedule',
};

/** Staff can add events until the season's year ends, so only then is the season over. */
function getContent(season, hasResults, currentYear) {
  if (!hasResults) return NOTHING_SCHEDULED;
  return season.year < currentYear ? SEASON_OVER : SCHEDULE_COMPLETE;
}

export function NoNextEventCard({ season, hasResults, currentYear }) {
  const { icon, title, message, buttonTitle, path } = getContent(season, hasResults, currentYear);
  return (
    <HeroCard style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <HeroTitle overline={season.name} title={title} />
        </View>
        <Icon name={icon} size={40} color="first" />
      </View>
      <Text color="onHeroSecondary">{message}</Text>
      <Button
        title={buttonTitle}
        variant="heroPrimary"
        onPress={() => openTab({ pathname: path, params: { seasonId: season.id } })}
        style={styles.button}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.xs },
  button: { marginTop: spacing.md },
});
