export { EventEntriesScreen as default } from '@src/staff/entries/EventEntriesScreen';
