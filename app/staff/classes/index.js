export { ClassListScreen as default } from '@src/staff/classes/ClassListScreen';
