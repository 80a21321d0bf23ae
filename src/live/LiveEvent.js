import { useIsFocused } from 'expo-router';

import { useConnectionProbe } from '@src/data/connection/useConnectionProbe';
import { formatCity } from '@src/events/eventText';
import { joinDetails } from '@src/format/text';
import { QueryBoundary } from '@src/ui/QueryBoundary';
import { TabScreen } from '@src/ui/Screen';
import { useNow } from '@src/ui/useNow';

import { EventClasses } from './EventClasses';
import { EventSwitcher } from './EventSwitcher';
import { ReconnectingNotice } from './ReconnectingNotice';
import { formatHookAge } from './hookAge';
import { useLiveEvent } from './useLiveEvent';

const CLOCK_INTERVAL_MS = 10000;

/** The Live tab during `event`, which is one of `liveEvents`. */
export function LiveEvent({ event, liveEvents }) {
  const { query, season, liveClasses, lastHookAt } = useLiveEvent(event);
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const hookAge = query.status === 'ready' && formatHookAge(lastHookAt, nowMs);
  useConnectionProbe(useIsFocused());

  return (
    <TabScreen
      title={event.name}
      subtitle={joinDetails(formatCity(event), hookAge)}
      actions={<EventSwitcher event={event} liveEvents={liveEvents} />}
    >
      <QueryBoundary query={query} hasHero hasStaleNotice={false}>
        {() => (
          <>
            {query.isStale && (
              <ReconnectingNotice
                receivedAt={query.receivedAt}
                timezone={event.timezone}
                nowMs={nowMs}
              />
            )}
            <EventClasses
              event={event}
              season={season}
              liveClasses={liveClasses}
              isCurrent={query.isCurrent}
              nowMs={nowMs}
            />
          </>
        )}
      </QueryBoundary>
    </TabScreen>
  );
}
