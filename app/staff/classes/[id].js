export { ClassFormScreen as default } from '@src/staff/classes/ClassFormScreen';
