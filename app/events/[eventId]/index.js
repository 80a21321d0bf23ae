export { EventDetailScreen as default } from '@src/schedule/EventDetailScreen';
