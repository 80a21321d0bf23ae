export { ProfileScreen as default } from '@src/competitors/profile/ProfileScreen';
