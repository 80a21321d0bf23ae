import { StyleSheet } from 'react-native';

import { joinPhrases } from '@src/format/text';
import { spacing } from '@src/theme/metrics';
import { RowGroup } from '@src/ui/Card';
import { HeroCard, HeroTitle } from '@src/ui/HeroCard';
import { Icon } from '@src/ui/Icon';
import { ListRow } from '@src/ui/ListRow';
import { Text } from '@src/ui/Text';

import { openNewRecord, openRecordList } from '../routes';

export function getSetupSteps({ season, classes = [], events = [], hasCompetitors }) {
  return [
    {
      collectionId: 'seasons',
      title: 'Create a season',
      detail: 'The year and its points',
      isDone: Boolean(season),
    },
    {
      collectionId: 'classes',
      title: 'Add classes',
      detail: 'Each one has its own standings',
      isDone: classes.length > 0,
      isBlocked: !season,
    },
    {
      collectionId: 'events',
      title: 'Schedule an event',
      detail: 'Date, venue, prices and classes',
      isDone: events.length > 0,
      isBlocked: !season,
    },
    {
      collectionId: 'competitors',
      title: 'Add competitors',
      detail: 'Drivers and their vehicles',
      isDone: hasCompetitors,
    },
  ];
}

function StepRow({ step: { collectionId, title, detail, isDone, isBlocked } }) {
  const subtitle = isBlocked ? 'Needs a season first' : detail;
  const openStep = () => (isDone ? openRecordList(collectionId) : openNewRecord(collectionId));
  return (
    <ListRow
      title={title}
      subtitle={subtitle}
      label={joinPhrases(title, isDone ? 'done' : subtitle)}
      titleColor={isDone || isBlocked ? 'secondaryText' : 'text'}
      leading={
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isDone ? 'success' : 'strongBorder'}
        />
      }
      hasChevron={!isBlocked}
      onPress={isBlocked ? undefined : openStep}
    />
  );
}

export function SetupChecklist({ steps }) {
  const doneCount = steps.filter((step) => step.isDone).length;
  return (
    <>
      <HeroCard style={styles.hero}>
        <HeroTitle overline={`${doneCount} of ${steps.length} done`} title="Set up your season" />
        <Text color="onHeroSecondary">Fans see each step as soon as you save it.</Text>
      </HeroCard>
      <RowGroup>
        {steps.map((step) => (
          <StepRow key={step.collectionId} step={step} />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xs },
});
