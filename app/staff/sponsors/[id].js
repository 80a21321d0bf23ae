export { SponsorFormScreen as default } from '@src/staff/sponsors/SponsorFormScreen';
