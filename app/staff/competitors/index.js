export { CompetitorListScreen as default } from '@src/staff/competitors/CompetitorListScreen';
