import { formatCount, formatOrdinal, joinDetails } from '@src/format/text';

export const TIE_BREAKS = [
  {
    icon: 'trophy-outline',
    title: 'First, most wins',
    text: 'Whoever has won the class more often this season ranks higher.',
  },
  {
    icon: 'flag-outline',
    title: 'Then the best pull',
    text: 'A full pull beats any distance. After that the longest pull decides, pull-offs included.',
  },
  {
    icon: 'people-outline',
    title: 'Still even? The rank is shared',
    text: 'The standings show it with a T, as in T2.',
  },
];

const BASIS_RULES = {
  driver: {
    icon: 'person-outline',
    title: 'Points go to the driver',
    text: 'Each class has its own standings. With two vehicles in a class, only the better finish of the day counts.',
  },
  vehicle: {
    icon: 'tractor',
    title: 'Points go to the vehicle',
    text: 'Each class has its own standings. A vehicle keeps its points whoever drives it. If it pulls twice in a class, only the better finish of the day counts.',
  },
};

const formatPoints = (points) => formatCount(points, 'point');

function formatBestEvents(countedEventLimit) {
  return countedEventLimit === 1 ? 'Best event counts' : `Best ${countedEventLimit} events count`;
}

/** The season's rules in one line: "By vehicle · Best 6 events count · 20 points for 1st". */
export function summarizeRules({ pointsBasis, countedEventLimit, pointsTable, showUpPoints }) {
  return joinDetails(
    pointsBasis === 'vehicle' && 'By vehicle',
    countedEventLimit && formatBestEvents(countedEventLimit),
    `${formatPoints(pointsTable[0])} for 1st`,
    showUpPoints > 0 && `${showUpPoints} for showing up`,
  );
}

/** What a win earns, as a `title` and its sum as `text`. */
export function describeWinPoints({ pointsTable, showUpPoints }) {
  const [placementPoints] = pointsTable;
  return {
    title: `A win is worth ${formatPoints(placementPoints + showUpPoints)}`,
    text:
      showUpPoints > 0
        ? `${placementPoints} for 1st place, plus ${showUpPoints} for showing up.`
        : 'Every point comes from where you finish.',
  };
}

export function describeTableEnd({ pointsTable, showUpPoints }) {
  const earnings = showUpPoints > 0 ? 'show-up points only' : 'no points';
  return `Places after ${formatOrdinal(pointsTable.length)} earn ${earnings}. Pullers who tie each get that place’s points.`;
}

/** The rules for one event, as `{ icon, title, text }`. */
export function listEventRules({ showUpPoints, rainOutPoints, distanceDecimalCount }) {
  const unit = distanceDecimalCount === 3 ? 'thousandth' : 'hundredth';
  return [
    showUpPoints > 0 && {
      icon: 'add-circle-outline',
      title: `${formatPoints(showUpPoints)} for showing up`,
      text: 'Everyone who hooks to the sled gets them, even if the pull is disqualified.',
    },
    {
      icon: 'flag-outline',
      title: 'The longest pull wins',
      text: `Distances are measured to the ${unit} of a foot. A full pull beats any distance, and a pull-off settles full pulls and ties. A disqualified pull takes no place.`,
    },
    {
      icon: 'rainy-outline',
      title: `${rainOutPoints > 0 ? formatPoints(rainOutPoints) : 'No points'} for a rain-out`,
      text:
        rainOutPoints > 0
          ? 'Everyone entered in a rained-out class gets the same, unless they scratched.'
          : 'A class that is rained out doesn’t change the standings.',
    },
    {
      icon: 'eye-outline',
      title: 'Exhibition pulls don’t score',
      text: 'The distance is shown, but it takes no place or points from anyone.',
    },
  ].filter(Boolean);
}

/** The rules that turn events into a season total, as `{ icon, title, text }`. */
export function listSeasonRules({ pointsBasis, countedEventLimit }) {
  return [
    BASIS_RULES[pointsBasis],
    {
      icon: 'calendar-outline',
      title: countedEventLimit ? formatBestEvents(countedEventLimit) : 'Every event counts',
      text: countedEventLimit
        ? 'Lower scores stay in the event history, marked “Dropped”, and add nothing to the total.'
        : 'The season total is the sum of the points from each event.',
    },
    {
      icon: 'checkmark-circle-outline',
      title: 'Points count once a class is final',
      text: 'Until then they are provisional. If a hook is corrected later, the standings update by themselves.',
    },
  ];
}
