import { StyleSheet } from 'react-native';

import { buildStartEvent } from '@src/data/uploadQueue/operations';
import { useUploadQueue } from '@src/data/uploadQueue/useUploadQueue';
import { formatDate, formatEventTime } from '@src/format/dateTime';
import { joinDetails } from '@src/format/text';
import { openRecord } from '@src/staff/routes';
import { spacing } from '@src/theme/metrics';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { useConfirm } from '@src/ui/ConfirmProvider';
import { EmptyState } from '@src/ui/EmptyState';
import { FooterBar } from '@src/ui/FooterBar';
import { HeroCard } from '@src/ui/HeroCard';
import { Notice } from '@src/ui/Notice';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { EventStatusBadge } from '@src/ui/StatusBadge';
import { Text } from '@src/ui/Text';

import { buildStartEventQuestion } from '../questions';
import { openConsole } from '../routes';
import { runWithErrorToast } from '../runWithErrorToast';
import { selectScoringClass } from '../scoringClass';
import { useStatusMoves } from '../useStatusMoves';
import { ClassRow } from './ClassRow';

const READY_NOTICE = {
  icon: 'phone-portrait-outline',
  message: 'This event is on your phone, so you can score it without a signal.',
};

const NOTICES_BY_STATUS = {
  scheduled: READY_NOTICE,
  live: READY_NOTICE,
  final: {
    icon: 'create-outline',
    message: 'Open a class to correct a hook. Results and standings follow by themselves.',
  },
  cancelled: { icon: 'rainy-outline', message: 'This event is cancelled, so nobody is pulling.' },
};

/** The classes of an event that exists, with the event's own status moves. */
export function EventOverview({ scoringEvent }) {
  const { event, eventClasses } = scoringEvent;
  const { enqueue } = useUploadQueue();
  const statusMoves = useStatusMoves();
  const confirm = useConfirm();
  const scoringClasses = eventClasses
    .map(({ classId }) => selectScoringClass(scoringEvent, classId))
    .filter(Boolean);
  const nextClass =
    scoringClasses.find(({ status }) => status === 'pulling') ??
    scoringClasses.find(({ status }) => status === 'pending');

  async function confirmStart() {
    if (!(await confirm(buildStartEventQuestion(event)))) return;
    await runWithErrorToast(() => enqueue([buildStartEvent({ eventId: event.id })]));
  }

  if (scoringClasses.length === 0) {
    return (
      <EmptyState
        icon="list-outline"
        title="No classes yet"
        message={`Add a class to ${event.name} before starting it.`}
        action={{ title: 'Edit event', onPress: () => openRecord('events', event.id) }}
      />
    );
  }

  return (
    <>
      <ScrollContent>
        <HeroCard style={styles.hero}>
          <EventStatusBadge status={event.status} />
          <Text variant="heading" color="onHero">
            {event.name}
          </Text>
          <Text color="onHeroSecondary">
            {joinDetails(formatDate(event.date, 'short'), formatEventTime(event, event.startTime))}
          </Text>
        </HeroCard>
        <Notice {...NOTICES_BY_STATUS[event.status]} />
        <SectionHeader title="Classes" />
        <RowGroup>
          {scoringClasses.map((scoringClass) => (
            <ClassRow
              key={scoringClass.classId}
              scoringClass={scoringClass}
              statusMoves={statusMoves}
            />
          ))}
        </RowGroup>
        {statusMoves.isBusy && <Notice icon="hourglass-outline" message="Updating…" />}
        {event.status === 'live' && (
          <Button
            title="End event"
            variant="danger"
            disabled={statusMoves.isBusy}
            onPress={() => statusMoves.endEvent(event, scoringClasses)}
          />
        )}
      </ScrollContent>
      {event.status === 'scheduled' && (
        <FooterBar>
          <Button title="Start event" icon="play" onPress={confirmStart} />
        </FooterBar>
      )}
      {event.status === 'live' && nextClass && (
        <FooterBar>
          <Button
            title={`Score ${nextClass.pullClass.name}`}
            onPress={() => openConsole(nextClass)}
          />
        </FooterBar>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'flex-start', gap: spacing.xs },
});
