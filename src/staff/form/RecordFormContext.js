import { createContext, useContext } from 'react';

export const RecordFormContext = createContext(null);

/** `{ recordType, recordId, record, isReadOnly, registerAnchor, submit, finish }` of the RecordForm. */
export function useRecordFormContext() {
  return useContext(RecordFormContext);
}
