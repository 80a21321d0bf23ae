import { countHooksUntil } from '@domain/classProgress';

const RESULT_CAPTIONS = {
  pending: 'Not started',
  pulling: 'Provisional results',
  final: 'Final results',
  cancelled: 'No results',
};

const POINTS_CAPTIONS = {
  pending: 'Season points going into this class.',
  pulling: 'Season points if the class ended now. Provisional.',
  final: 'Season points with this class included. Final.',
  cancelled: 'Season points after the rain-out.',
};

/** What the list of `view` shows, and whether it can still change. */
export function getListCaption(classStatus, view) {
  return (view === 'points' ? POINTS_CAPTIONS : RESULT_CAPTIONS)[classStatus];
}

/** "Luis Muñoz in 3 hooks", for the first favorite who waits to pull. Empty when there is none. */
export function describeNextFavorite({ status, progress }, favoriteIds) {
  if (status !== 'pulling') return '';
  const entry = progress.queue.slice(1).find(({ competitorId }) => favoriteIds.has(competitorId));
  if (!entry) return '';
  const hookCount = countHooksUntil(progress, entry.id);
  return `${entry.driverName} ${hookCount === 1 ? 'is on deck' : `in ${hookCount} hooks`}`;
}
