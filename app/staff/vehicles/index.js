export { VehicleListScreen as default } from '@src/staff/vehicles/VehicleListScreen';
