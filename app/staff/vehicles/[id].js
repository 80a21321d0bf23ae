export { VehicleFormScreen as default } from '@src/staff/vehicles/VehicleFormScreen';
