import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NEW_RECORD_ID } from '../routes';

/** The id in a form's route, or undefined where the form creates a record. */
export function useRouteRecordId() {
  const { id } = useLocalSearchParams();
  return id === NEW_RECORD_ID ? undefined : id;
}

/**
 * The record that a form edits, from the query data for the route's id. A record that is deleted while
 * its form is open stays in `record`, so that the form can finish.
 */
export function useEditedRecord(storedRecord) {
  const routeId = useRouteRecordId();
  const [lastRecord, setLastRecord] = useState(storedRecord);
  if (storedRecord && storedRecord !== lastRecord) setLastRecord(storedRecord);
  return {
    isNew: routeId === undefined,
    isDeleted: storedRecord === null,
    record: storedRecord ?? (lastRecord?.id === routeId ? lastRecord : undefined),
  };
}
