export { EventResultsScreen as default } from '@src/results/EventResultsScreen';
