import { useEffect, useState } from 'react';

export const FLASH_DURATION_MS = 1800;

const NO_IDS = [];

function listChangedIds(previousRows, rows) {
  const previousKeys = new Map(previousRows.map(({ id, changeKey }) => [id, changeKey]));
  return rows
    .filter(({ id, changeKey }) => previousKeys.has(id) && previousKeys.get(id) !== changeKey)
    .map(({ id }) => id);
}

/**
 * The ids of the rows whose `changeKey` has just changed, for FLASH_DURATION_MS. Catching up from
 * rows that were not current, such as the saved copy, flashes nothing. `rows` must be memoized.
 */
export function useFlashingIds(rows, isCurrent) {
  const [previous, setPrevious] = useState({ rows, isCurrent });
  const [flashingIds, setFlashingIds] = useState(NO_IDS);

  if (rows !== previous.rows || isCurrent !== previous.isCurrent) {
    setPrevious({ rows, isCurrent });
    const changedIds = previous.isCurrent ? listChangedIds(previous.rows, rows) : NO_IDS;
    if (changedIds.length > 0) setFlashingIds(changedIds);
  }

  useEffect(() => {
    if (flashingIds === NO_IDS) return;
    const timer = setTimeout(() => setFlashingIds(NO_IDS), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [flashingIds]);

  return flashingIds;
}
