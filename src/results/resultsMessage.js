import { formatVenue } from '@src/events/eventText';
import { formatDate } from '@src/format/dateTime';
import { describeResult } from '@src/format/describeResult';
import { formatShortPosition } from '@src/format/pull';
import { formatCount, joinDetails, joinLines, joinPhrases } from '@src/format/text';

import { describeMissingWinner } from './classResults';

/** "T2. Dale Kuehl (Green Streak) – 318.62 ft, 19 pts". */
function formatResultLine(result, decimalCount) {
  const { position, isShared, driverName, vehicleName, points } = result;
  const prefix = position ? `${formatShortPosition(position, isShared)}. ` : '';
  // The prefix already gives the position.
  const { sentence } = describeResult({ ...result, position: null }, decimalCount);
  const outcome = joinPhrases(sentence, points > 0 && formatCount(points, 'pt'));
  return `${prefix}${driverName} (${vehicleName}) – ${outcome}`;
}

function formatClassBlock(pullClass, decimalCount) {
  const { name, status, results } = pullClass;
  if (status === 'cancelled') {
    return joinLines(name, `Rained out. ${describeMissingWinner(pullClass)}`);
  }
  if (results.length === 0) return joinLines(name, describeMissingWinner(pullClass));
  return joinLines(name, ...results.map((result) => formatResultLine(result, decimalCount)));
}

/** The results of `classes` (from attachResults) as plain text for the share sheet. */
export function formatResultsMessage(event, classes, decimalCount) {
  const heading = joinLines(
    `${event.name} results${event.status === 'live' ? ' so far' : ''}`,
    joinDetails(formatDate(event.date, 'medium'), formatVenue(event)),
  );
  const classBlocks = classes.map((pullClass) => formatClassBlock(pullClass, decimalCount));
  return [heading, ...classBlocks].join('\n\n');
}
