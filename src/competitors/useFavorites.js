import { useCallback, useMemo } from 'react';

import { FAVORITES_PREFERENCE, usePreference } from '@src/data/preferences';
import { showErrorToast } from '@src/ui/toast';

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id];
}

/** The competitors that this phone follows, as a Set of ids. They never leave the phone. */
export function useFavorites() {
  const { value, update } = usePreference(FAVORITES_PREFERENCE);
  const favoriteIds = useMemo(() => new Set(value), [value]);

  const toggleFavorite = useCallback(
    (competitorId) =>
      update((ids) => toggleId(ids, competitorId)).catch(() =>
        showErrorToast('Couldn’t save that. Your phone may be out of space.'),
      ),
    [update],
  );

  return { favoriteIds, toggleFavorite };
}
