export { StaffLayout as default } from '@src/auth/StaffLayout';
