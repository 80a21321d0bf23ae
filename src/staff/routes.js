import { router } from 'expo-router';

/** The `id` of a form route that creates a record. */
export const NEW_RECORD_ID = 'new';

export function openRecordList(collectionId, params) {
  router.push({ pathname: `/staff/${collectionId}`, params });
}

export function openRecord(collectionId, id, params) {
  router.push({ pathname: `/staff/${collectionId}/[id]`, params: { ...params, id } });
}

export function openNewRecord(collectionId, params) {
  openRecord(collectionId, NEW_RECORD_ID, params);
}

/** Replaces the open event form, so that saving the copy returns to the list. */
export function openEventCopy(sourceEventId) {
  router.replace({ pathname: '/staff/events/[id]', params: { id: NEW_RECORD_ID, sourceEventId } });
}

export function openEntries(eventId) {
  router.push({ pathname: '/staff/entries/[eventId]', params: { eventId } });
}
