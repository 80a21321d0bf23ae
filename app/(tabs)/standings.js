export { StandingsScreen as default } from '@src/standings/StandingsScreen';
