import { groupBy } from '@domain/collections';
import { formatDate } from '@src/format/dateTime';

const getYearAndMonth = (event) => event.date.slice(0, 'YYYY-MM'.length);

/** `isFirst` and `isLast` mark the ends of the month. */
function buildEventItems(events) {
  return events.map((event, index) => ({
    type: 'event',
    id: event.id,
    event,
    isFirst: index === 0,
    isLast: index === events.length - 1,
  }));
}

/** List items for `events`, which are sorted by date, with a 'month' item before each month. */
export function buildMonthItems(events) {
  return [...groupBy(events, getYearAndMonth)].flatMap(([yearAndMonth, monthEvents]) => [
    { type: 'month', id: `month/${yearAndMonth}`, title: formatDate(monthEvents[0].date, 'month') },
    ...buildEventItems(monthEvents),
  ]);
}
