export { PrivacyScreen as default } from '@src/more/PrivacyScreen';
