export { ResultsScreen as default } from '@src/results/ResultsScreen';
