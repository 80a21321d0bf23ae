export { SeasonFormScreen as default } from '@src/staff/seasons/SeasonFormScreen';
