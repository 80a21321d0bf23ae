import { router, useLocalSearchParams } from 'expo-router';

import { STANDINGS_CLASS_PREFERENCE, usePreference } from '@src/data/preferences';
import { showErrorToast } from '@src/ui/toast';

/**
 * The class in the route's `classId` parameter, or else the remembered one, or else the first.
 * Each season has its own class documents, so the remembered class is also matched by name.
 */
export function useSelectedClass(classes) {
  const { classId } = useLocalSearchParams();
  const { value: remembered, isLoaded, update } = usePreference(STANDINGS_CLASS_PREFERENCE);

  const pullClass =
    classes.find(({ id }) => id === classId) ??
    classes.find(({ id }) => id === remembered?.classId) ??
    classes.find(({ name }) => name === remembered?.className) ??
    classes[0];

  function selectClass(nextClassId) {
    const className = classes.find(({ id }) => id === nextClassId).name;
    router.setParams({ classId: nextClassId });
    update(() => ({ classId: nextClassId, className })).catch(() =>
      showErrorToast('Couldn’t remember this class. Your phone may be out of space.'),
    );
  }

  return { pullClass: isLoaded ? pullClass : undefined, isLoaded, selectClass };
}
