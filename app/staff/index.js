export { StaffHomeScreen as default } from '@src/staff/home/StaffHomeScreen';
