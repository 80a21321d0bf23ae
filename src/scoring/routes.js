import { router } from 'expo-router';

const EVENT_PATHNAME = '/staff/scoring/[eventId]';

export function openScoringEvent(eventId) {
  router.navigate({ pathname: EVENT_PATHNAME, params: { eventId } });
}

export function returnToScoringEvent(eventId) {
  router.dismissTo({ pathname: EVENT_PATHNAME, params: { eventId } });
}

export function openConsole({ eventId, classId }) {
  router.navigate({ pathname: `${EVENT_PATHNAME}/[classId]`, params: { eventId, classId } });
}

export function openFinalizePreview({ eventId, classId }) {
  const pathname = `${EVENT_PATHNAME}/[classId]/finalize`;
  router.navigate({ pathname, params: { eventId, classId } });
}
