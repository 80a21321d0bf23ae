import { useDeferredValue } from 'react';

/**
 * Returns `rows` in two steps, because a new leader changes the position of every row. The row with
 * a new `changeKey` is drawn at once, and the new positions and order follow in an interruptible
 * render. `rows` must be memoized.
 */
export function useDeferredPositions(rows) {
  const deferredRows = useDeferredValue(rows);
  if (deferredRows === rows) return rows;

  const latestRowsById = new Map(rows.map((row) => [row.id, row]));
  return deferredRows.map((row) => {
    const latestRow = latestRowsById.get(row.id) ?? row;
    if (latestRow.changeKey === row.changeKey) return row;
    return { ...latestRow, position: row.position, isShared: row.isShared };
  });
}
