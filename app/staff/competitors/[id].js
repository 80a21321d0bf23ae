export { CompetitorFormScreen as default } from '@src/staff/competitors/CompetitorFormScreen';
