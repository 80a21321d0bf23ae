export { EventPickerScreen as default } from '@src/scoring/events/EventPickerScreen';
