export { EventFormScreen as default } from '@src/staff/events/EventFormScreen';
