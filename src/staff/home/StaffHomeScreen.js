import { useSession } from '@src/auth/SessionProvider';
import { useSeasonClasses } from '@src/data/classes';
import { useHasCompetitors } from '@src/data/competitors';
import { useSeasonEvents } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { findLiveOrNextEvent } from '@src/events/eventTiming';
import { useSelectedSeason } from '@src/seasons/useSelectedSeason';
import { Button } from '@src/ui/Button';
import { RowGroup } from '@src/ui/Card';
import { ListRow } from '@src/ui/ListRow';
import { ErrorNotice, Notice } from '@src/ui/Notice';
import { StackScreen } from '@src/ui/Screen';
import { ScrollContent } from '@src/ui/ScrollContent';
import { SectionHeader } from '@src/ui/SectionHeader';
import { useNow } from '@src/ui/useNow';

import { openRecordList } from '../routes';
import { SeasonRow } from '../seasons/SeasonRow';
import { AccountSection } from './AccountSection';
import { NextEventCard, NextEventPlaceholder } from './NextEventCard';
import { ScoringRow } from './ScoringRow';
import { SetupChecklist, getSetupSteps } from './SetupChecklist';

const RECENT_SEASON_COUNT = 3;
const CLOCK_INTERVAL_MS = 60000;

const RECORD_LISTS = [
  { id: 'events', icon: 'calendar-outline', title: 'Events', detail: 'Dates, prices and entries' },
  { id: 'classes', icon: 'layers-outline', title: 'Classes', detail: 'Weights and vehicle types' },
  { id: 'competitors', icon: 'people-outline', title: 'Competitors', detail: 'The driver roster' },
  { id: 'vehicles', icon: 'tractor', title: 'Vehicles', detail: 'Tractors and trucks' },
  { id: 'sponsors', icon: 'ribbon-outline', title: 'Sponsors', detail: 'Logos, tiers and links' },
];

/** The checklist until the season is set up, and then its live or next event. */
function SeasonSummary({ seasonsQuery, season }) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const classesQuery = useSeasonClasses(season?.id);
  const eventsQuery = useSeasonEvents(season?.id);
  const competitorsQuery = useHasCompetitors();
  const { status } = combineQueries(seasonsQuery, classesQuery, eventsQuery, competitorsQuery);
  if (status === 'error') {
    return (
      <ErrorNotice
        message="Couldn’t load the season."
        action={<Button title="Try again" variant="link" isCompact onPress={seasonsQuery.retry} />}
      />
    );
  }
  if (status === 'loading') return <NextEventPlaceholder />;
  if (status === 'offline') return null;

  const events = eventsQuery.data;
  const steps = getSetupSteps({
    season,
    classes: classesQuery.data,
    events,
    hasCompetitors: competitorsQuery.data,
  });
  if (!steps.every((step) => step.isDone)) return <SetupChecklist steps={steps} />;

  const nextEvent = findLiveOrNextEvent(events, nowMs);
  return nextEvent ? <NextEventCard event={nextEvent} /> : null;
}

/** No row waits for data, so that a scorekeeper without a signal still reaches the console. */
export function StaffHomeScreen() {
  const { role } = useSession();
  const { seasonsQuery, seasons, season } = useSelectedSeason();
  const isOffline = seasonsQuery.isStale || seasonsQuery.status === 'offline';

  return (
    <StackScreen title="Staff home">
      <ScrollContent>
        {isOffline && (
          <Notice icon="cloud-offline" message="No connection. Only scoring works offline." />
        )}
        <SeasonSummary seasonsQuery={seasonsQuery} season={season} />
        {role === 'scorekeeper' && (
          <RowGroup>
            <ScoringRow />
          </RowGroup>
        )}

        <SectionHeader title="Records" />
        <RowGroup>
          {RECORD_LISTS.map(({ id, icon, title, detail }) => (
            <ListRow
              key={id}
              icon={icon}
              title={title}
              subtitle={detail}
              hasChevron
              onPress={() => openRecordList(id)}
            />
          ))}
        </RowGroup>

        {seasons.length > 0 && (
          <>
            <SectionHeader
              title="Seasons"
              action={{
                title: 'Manage',
                label: 'Manage seasons',
                onPress: () => openRecordList('seasons'),
              }}
            />
            <RowGroup>
              {seasons.slice(0, RECENT_SEASON_COUNT).map((recentSeason) => (
                <SeasonRow key={recentSeason.id} record={recentSeason} />
              ))}
            </RowGroup>
          </>
        )}

        <AccountSection />
      </ScrollContent>
    </StackScreen>
  );
}
