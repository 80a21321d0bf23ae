import Ionicons from '@expo/vector-icons/Ionicons';
import { act, render, screen } from '@testing-library/react-native';

import { ListRow } from '@src/ui/ListRow';

import { buildLiveClass } from '../../../tests/support/liveClass';
import { EntryList } from './EntryList';

jest.mock('@src/ui/ListRow', () => ({
  ListRow: jest.fn(jest.requireActual('@src/ui/ListRow').ListRow),
}));

const SEASON = { id: 'season', distanceDecimalCount: 2 };

function createList({ entries, status, ...props }) {
  return (
    <EntryList
      season={SEASON}
      liveClass={buildLiveClass({ entries, status })}
      favoriteIds={new Set()}
      trackLengthFt={400}
      isCurrent
      {...props}
    />
  );
}

const getLabels = () => screen.getAllByRole('button').map((row) => row.props.accessibilityLabel);
const getRenderedTitles = () => ListRow.mock.calls.map(([props]) => props.title);
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTime(durationMs));

// An icon whose font is not loaded renders again after the test has ended.
beforeAll(() => Ionicons.loadFont());

beforeEach(() => {
  jest.useFakeTimers();
});

describe('rows', () => {
  test('each reads as one sentence', () => {
    render(createList({ entries: [287.1, 'FP', [], [], []] }));

    expect(getLabels()).toEqual([
      'Driver 1, Vehicle 1, 2nd place, 287.10 ft, hook 1',
      'Driver 2, Vehicle 2, 1st place, Full pull, hook 2',
      'Driver 3, Vehicle 3, Yet to pull, Now pulling, hook 3',
      'Driver 4, Vehicle 4, Yet to pull, On deck, hook 4',
      'Driver 5, Vehicle 5, Yet to pull, hook 5',
    ]);
  });

  test('equal distances share a position', () => {
    render(createList({ entries: [250, 240, 240] }));

    expect(screen.getAllByText('T2')).toHaveLength(2);
  });

  test('a disqualified row shows the vehicle and the reason', () => {
    render(createList({ entries: ['DQ'] }));

    expect(screen.getByText('Vehicle 1 · Out of bounds')).toBeOnTheScreen();
  });

  test('an exhibition entry shows its distance and takes no position', () => {
    render(createList({ entries: [{ pulls: [330], exhibition: true }, 300] }));

    expect(getLabels()).toEqual([
      'Driver 1, Vehicle 1, 330.00 ft, Exhibition, hook 1',
      'Driver 2, Vehicle 2, 1st place, 300.00 ft, hook 2',
    ]);
  });

  test('a scratched entry is not called', () => {
    render(createList({ entries: [{ scratched: true }, []] }));

    expect(getLabels()).toEqual([
      'Driver 1, Vehicle 1, Scratched, hook 1',
      'Driver 2, Vehicle 2, Yet to pull, Now pulling, hook 2',
    ]);
  });

  test('two full pulls have a pull-off to come', () => {
    render(createList({ entries: ['FP', 'FP', []] }));

    expect(screen.getAllByText('Pull-off to come')).toHaveLength(2);
  });

  test('a pull-off distance appears under the full pull', () => {
    render(createList({ entries: [['FP', 295], 'FP'] }));

    expect(screen.getByText('Pull-off 295.00')).toBeOnTheScreen();
  });

  test('an entry without a hook in a final class did not pull', () => {
    render(createList({ status: 'final', entries: [300, []] }));

    expect(screen.getByText('Did not pull')).toBeOnTheScreen();
  });

  test('a rained-out class has no positions', () => {
    render(createList({ status: 'cancelled', entries: [300] }));

    expect(getLabels()).toEqual(['Driver 1, Vehicle 1, Rained out, hook 1']);
  });

  test('a bar is the share of the track that the pull covered', () => {
    render(createList({ entries: [300] }));

    expect(screen.getByTestId('distance-bar')).toHaveStyle({ width: '75%' });
  });

  test('a new hook renders only the rows that it changed', () => {
    render(createList({ entries: [310, 290, [], [], [], []] }));
    ListRow.mockClear();

    screen.rerender(createList({ entries: [310, 290, 300, [], [], []] }));

    expect(new Set(getRenderedTitles())).toEqual(
      new Set(['Driver 2', 'Driver 3', 'Driver 4', 'Driver 5']),
    );
  });

  test('a lost connection renders no row', () => {
    render(createList({ entries: [310, 290] }));
    ListRow.mockClear();

    screen.rerender(createList({ entries: [310, 290], isCurrent: false }));

    expect(getRenderedTitles()).toEqual([]);
  });

  test('a new leader and the rows that it displaces render in one pass', () => {
    render(createList({ entries: [310, 290, []] }));
    ListRow.mockClear();

    screen.rerender(createList({ entries: [310, 290, 320] }));

    expect(getRenderedTitles()).toEqual(['Driver 1', 'Driver 2', 'Driver 3']);
  });
});

describe('flash', () => {
  test('only the row with the new hook flashes', () => {
    render(createList({ entries: [290, [], []] }));

    screen.rerender(createList({ entries: [290, 300, []] }));

    expect(screen.getAllByTestId('row-flash')).toHaveLength(1);
  });

  test('a corrected distance flashes', () => {
    render(createList({ entries: [290] }));

    screen.rerender(createList({ entries: [291] }));

    expect(screen.getByTestId('row-flash')).toBeOnTheScreen();
  });

  test('it ends after 1.8 seconds', () => {
    render(createList({ entries: [[]] }));
    screen.rerender(createList({ entries: [300] }));

    advanceTime(1800);

    expect(screen.queryByTestId('row-flash')).toBeNull();
  });

  test('server data that replaces the saved copy does not flash', () => {
    render(createList({ entries: [[]], isCurrent: false }));

    screen.rerender(createList({ entries: [300] }));

    expect(screen.queryByTestId('row-flash')).toBeNull();
  });
});
