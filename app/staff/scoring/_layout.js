export { ScoringLayout as default } from '@src/scoring/ScoringLayout';
