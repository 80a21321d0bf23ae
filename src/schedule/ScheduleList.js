import { useMemo, useState } from 'react';

import { MonthHeader } from '@src/events/MonthHeader';
import { findLiveOrNextEvent, findNextEvent } from '@src/events/eventTiming';
import { buildMonthItems } from '@src/events/monthItems';
import { VirtualList } from '@src/ui/VirtualList';
import { useNow } from '@src/ui/useNow';

import { ScheduleRow } from './ScheduleRow';
import { useRainOutEventIds } from './useRainOutEventIds';

const CLOCK_INTERVAL_MS = 60000;

/**
 * The item above the live or next event: its month, or the event before it as a sign that the list
 * continues upward. Undefined when the list opens at the top.
 */
function findInitialIndex(items, events, nowMs) {
  const event = findLiveOrNextEvent(events, nowMs);
  const index = items.findIndex((item) => item.id === event?.id) - 1;
  return index > 0 ? index : undefined;
}

/** `events` are those of `season`, in start order. */
export function ScheduleList({ season, events }) {
  const nowMs = useNow(CLOCK_INTERVAL_MS);
  const items = useMemo(() => buildMonthItems(events), [events]);
  const nextEvent = useMemo(() => findNextEvent(events, nowMs), [events, nowMs]);
  const [initialIndex] = useState(() => findInitialIndex(items, events, nowMs));
  const rainOutEventIds = useRainOutEventIds(season, events);

  function renderItem({ item }) {
    if (item.type === 'month') return <MonthHeader title={item.title} />;
    const { event } = item;
    return (
      <ScheduleRow
        event={event}
        isNext={event === nextEvent}
        hasResults={event.status === 'final' || rainOutEventIds.includes(event.id)}
        nowMs={nowMs}
      />
    );
  }

  return <VirtualList data={items} renderItem={renderItem} initialScrollIndex={initialIndex} />;
}
