export { ConsoleScreen as default } from '@src/scoring/console/ConsoleScreen';
