export { EventListScreen as default } from '@src/staff/events/EventListScreen';
