export { ClassEntriesScreen as default } from '@src/staff/entries/ClassEntriesScreen';
