export { AppearanceScreen as default } from '@src/more/AppearanceScreen';
