const COLLECTION_ID_BY_RECORD_TYPE = {
  season: 'seasons',
  class: 'classes',
  event: 'events',
  competitor: 'competitors',
  vehicle: 'vehicles',
  sponsor: 'sponsors',
  entry: 'entries',
  hook: 'hooks',
};

export function getRecordPath({ recordType, recordId }) {
  return `${COLLECTION_ID_BY_RECORD_TYPE[recordType]}/${recordId}`;
}
