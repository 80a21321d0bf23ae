export { ScoringEventScreen as default } from '@src/scoring/events/ScoringEventScreen';
