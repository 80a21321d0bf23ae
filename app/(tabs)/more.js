export { MoreScreen as default } from '@src/more/MoreScreen';
