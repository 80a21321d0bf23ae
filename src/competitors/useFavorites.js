import { useCallback, useMemo } from 'react';

import { FAVORITES_PREFERENCE, usePreference } from '@src/data/preferences';
import { showStorageErrorToast } from '@src/ui/toast';

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** The competitors that this phone follows, as a Set of ids. They never leave the phone. */
export function useFavorites() {
  const { value, update } = usePreference(FAVORITES_PREFERENCE);
  const favoriteIds = useMemo(() => new Set(value), [value]);

  const toggleFavorite = useCallback(
    (competitorId) => update((ids) => toggleId(ids, competitorId)).catch(showStorageErrorToast),
    [update],
  );

  return { favoriteIds, toggleFavorite };
}
