export { SponsorDetailScreen as default } from '@src/sponsors/SponsorDetailScreen';
