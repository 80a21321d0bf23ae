export { SeasonListScreen as default } from '@src/staff/seasons/SeasonListScreen';
