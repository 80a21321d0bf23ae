import { useLocalSearchParams } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useSeasons } from '@src/data/seasons';
import { spacing } from '@src/theme/metrics';
import { RowGroup } from '@src/ui/Card';
import { HeroCard } from '@src/ui/HeroCard';
import { ListRow } from '@src/ui/ListRow';
import { NotFoundState } from '@src/ui/NotFoundState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { Text } from '@src/ui/Text';

import { PointsTableCard } from './PointsTableCard';
import { TIE_BREAKS, describeWinPoints, listEventRules, listSeasonRules } from './describeRules';

function RuleSection({ title, rules }) {
  return (
    <>
      <SectionHeader title={title} />
      <RowGroup>
        {rules.map((rule) => (
          <ListRow
            key={rule.title}
            icon={rule.icon}
            title={rule.title}
            subtitle={rule.text}
            style={styles.rule}
          />
        ))}
      </RowGroup>
    </>
  );
}

function PointsRules({ season }) {
  const win = describeWinPoints(season);
  return (
    <ScrollContent>
      <HeroCard accessible>
        <Text variant="overline" color="first">
          {season.name}
        </Text>
        <Text variant="heading" color="onHero">
          {win.title}
        </Text>
        <Text color="onHeroSecondary">{win.text}</Text>
      </HeroCard>
      <SectionHeader title="Points for each place" />
      <PointsTableCard season={season} />
      <RuleSection title="At each event" rules={listEventRules(season)} />
      <RuleSection title="Over the season" rules={listSeasonRules(season)} />
      <RuleSection title="When points are tied" rules={TIE_BREAKS} />
    </ScrollContent>
  );
}

export function PointsRulesScreen() {
  const { seasonId } = useLocalSearchParams();
  // The screens that link here have the list loaded and saved, so this one also opens offline.
  const seasonsQuery = useSeasons();
  const season = seasonsQuery.data?.find(({ id }) => id === seasonId);

  return (
    <StackScreen title="How points work">
      <QueryBoundary query={seasonsQuery} hasHero>
        {() => (season ? <PointsRules season={season} /> : <NotFoundState subject="Season" />)}
      </QueryBoundary>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  rule: { gap: spacing.md, paddingVertical: spacing.md },
});
