export { FollowingScreen as default } from '@src/competitors/FollowingScreen';
