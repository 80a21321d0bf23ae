import { groupBy } from '@domain/collections';
import { formatDate } from '@src/format/dateTime';
import { markCardEnds } from '@src/ui/markCardEnds';

const getYearAndMonth = (event) => event.date.slice(0, 'YYYY-MM'.length);

/** List items for `events`, which are sorted by date, with a 'month' item before each month. */
export function buildMonthItems(events) {
  return [...groupBy(events, getYearAndMonth)].flatMap(([yearAndMonth, monthEvents]) => [
    { type: 'month', id: `month/${yearAndMonth}`, title: formatDate(monthEvents[0].date, 'month') },
    ...markCardEnds(monthEvents.map((event) => ({ type: 'event', id: event.id, event }))),
  ]);
}
