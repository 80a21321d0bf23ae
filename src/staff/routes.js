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

export function openEntries(eventId) {
  router.push({ pathname: '/staff/entries/[eventId]', params: { eventId } });
}
