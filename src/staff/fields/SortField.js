import { MAX_SORT } from '@domain/limits';

import { FormTextField } from './FormTextField';

/** The `sort` that lists a new record after `records`. */
export function getNextSort(records) {
  return Math.min(MAX_SORT, Math.max(0, ...records.map((record) => record.sort)) + 1);
}

export function SortField({ hint }) {
  return <FormTextField name="sort" label="List order" inputMode="numeric" hint={hint} />;
}
