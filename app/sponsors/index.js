export { SponsorsScreen as default } from '@src/sponsors/SponsorsScreen';
