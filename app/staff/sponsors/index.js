export { SponsorListScreen as default } from '@src/staff/sponsors/SponsorListScreen';
