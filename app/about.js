export { AboutScreen as default } from '@src/more/AboutScreen';
