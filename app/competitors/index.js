export { RosterScreen as default } from '@src/competitors/RosterScreen';
