import { buildScoredClass, listDocuments } from '../../tests/support/documents';
import { attachResults, describeMissingWinner, describeWin } from './classResults';
import { formatResultsMessage } from './resultsMessage';

function scoreClass(entries, { status = 'final', ...fields } = {}) {
  const documents = buildScoredClass({ status, entries, ...fields });
  const classes = [{ id: 'pro-stock', name: 'Pro Stock', status }];
  const [pullClass] = attachResults(classes, listDocuments(documents, 'results').reverse());
  return { ...pullClass, event: documents['events/event'] };
}

function listMessageLines(entries, options) {
  const pullClass = scoreClass(entries, options);
  return formatResultsMessage(pullClass.event, [pullClass], 2).split('\n');
}

const RAIN_OUT_WITH_POINTS = { status: 'cancelled', season: { rainOutPoints: 5 } };

describe('attachResults', () => {
  const listHookOrders = ({ results }) => results.map((result) => result.hookOrder);

  test('orders by position, then exhibition, disqualified, not pulled and scratched', () => {
    const entries = [{ scratched: true }, [], 'DQ', { exhibition: true, pulls: [320] }, 250, 300];

    expect(listHookOrders(scoreClass(entries))).toEqual([6, 5, 4, 3, 2, 1]);
  });

  test('lists a shared position in hook order', () => {
    expect(listHookOrders(scoreClass([240, 250, 240]))).toEqual([2, 1, 3]);
  });
});

describe('describeWin', () => {
  test.each([
    ['gives the margin', [312.45, 310.35], 'Vehicle 1 · won by 2.10 ft'],
    [
      'names a pull-off',
      [
        ['FP', 280],
        ['FP', 295],
      ],
      'Vehicle 2 · won the pull-off',
    ],
    ['names the only full pull', ['FP', 310], 'Vehicle 1 · won with a full pull'],
    ['gives the distance when nobody else has a position', [300, 'DQ'], 'Vehicle 1 · 300.00 ft'],
    ['names a shared win', ['FP', 'FP'], 'Tied for first place'],
  ])('%s', (_, entries, expectedText) => {
    expect(describeWin(scoreClass(entries), 2)).toBe(expectedText);
  });
});

describe('describeMissingWinner', () => {
  test.each([
    ['gives the rain-out points', [[]], RAIN_OUT_WITH_POINTS, 'Each entry gets 5 rain-out points.'],
    [
      'says that a rain-out gave no points',
      [[]],
      { status: 'cancelled' },
      'No points were awarded.',
    ],
    ['says that nobody entered', [], {}, 'Nobody entered this class.'],
    ['says that nobody has a position', ['DQ'], {}, 'No pull earned a position.'],
  ])('%s', (_, entries, options, expectedText) => {
    expect(describeMissingWinner(scoreClass(entries, options))).toBe(expectedText);
  });
});

describe('formatResultsMessage', () => {
  test('gives the event, then the class with one line for each entry', () => {
    expect(listMessageLines([['FP', 280], ['FP', 295], 299.5])).toEqual([
      'Cedar County Fair Pull results',
      'Sat, Jul 18, 2026 · Cedar County Fairgrounds · Tipton, IA',
      '',
      'Pro Stock',
      '1. Driver 2 (Vehicle 2) – Full pull, Pull-off 295.00, 22 pts',
      '2. Driver 1 (Vehicle 1) – Full pull, Pull-off 280.00, 19 pts',
      '3. Driver 3 (Vehicle 3) – 299.50 ft, 17 pts',
    ]);
  });

  test.each([
    ['marks a shared position', [250, 250], 'T1. Driver 2 (Vehicle 2) – 250.00 ft, 22 pts'],
    [
      'gives the reason for a DQ',
      ['DQ'],
      'Driver 1 (Vehicle 1) – Disqualified, Out of bounds, 2 pts',
    ],
    [
      'gives an exhibition entry no points',
      [{ exhibition: true, pulls: [320] }],
      'Driver 1 (Vehicle 1) – 320.00 ft, Exhibition',
    ],
  ])('%s', (_, entries, expectedLine) => {
    expect(listMessageLines(entries).at(-1)).toBe(expectedLine);
  });

  test('sums up a rained-out class in one line', () => {
    expect(listMessageLines([[], []], RAIN_OUT_WITH_POINTS).slice(3)).toEqual([
      'Pro Stock',
      'Rained out. Each entry gets 5 rain-out points.',
    ]);
  });

  test('says that a live event’s results are not complete', () => {
    expect(listMessageLines([300], { event: { status: 'live' } })[0]).toBe(
      'Cedar County Fair Pull results so far',
    );
  });
});
