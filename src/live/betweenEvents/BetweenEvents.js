import { useEventsByStatus, useLatestFinalEvent } from '@src/data/events';
import { combineQueries } from '@src/data/live/useLiveQuery';
import { useCurrentSeason } from '@src/data/seasons';
import { EventNotice } from '@src/events/EventNotice';
import { findNextEvent } from '@src/events/eventTiming';
import { NoSeasonState } from '@src/seasons/NoSeasonState';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { ScrollContent } from '@src/ui/ScrollContent';
import { useNow } from '@src/ui/useNow';

import { LatestWinners } from './LatestWinners';
import { NextEventCard } from './NextEventCard';
import { NoNextEventCard } from './NoNextEventCard';

const CLOCK_INTERVAL_MS = 60000;

function Overview({ season, scheduledEvents, latestEvent }) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const nextEvent = findNextEvent(scheduledEvents, nowMs);
  if (!season) return <NoSeasonState icon="radio-outline" />;

  return (
    <ScrollContent>
      {nextEvent ? (
        <>
          <EventNotice event={nextEvent} />
          <NextEventCard event={nextEvent} />
        </>
      ) : (
        <NoNextEventCard
          season={season}
          hasResults={latestEvent?.seasonId === season.id}
          currentYear={new Date(nowMs).getFullYear()}
        />
      )}
      {latestEvent && <LatestWinners event={latestEvent} />}
    </ScrollContent>
  );
}

/** The Live tab while no event is live: the next event's countdown and the latest winners. */
export function BetweenEvents() {
  const seasonQuery = useCurrentSeason();
  const scheduledQuery = useEventsByStatus('scheduled');
  const latestQuery = useLatestFinalEvent();
  return (
    <QueryBoundary query={combineQueries(seasonQuery, scheduledQuery, latestQuery)} hasHero>
      {() => (
        <Overview
          season={seasonQuery.data}
          scheduledEvents={scheduledQuery.data}
          latestEvent={latestQuery.data}
        />
      )}
    </QueryBoundary>
  );
}
