/** The result fields that identify and name a standings row, for each `pointsBasis`. */
const ROW_FIELDS = {
  driver: {
    idField: 'competitorId',
    profileIdField: 'competitorId',
    titleField: 'driverName',
    subtitleField: 'vehicleName',
  },
  vehicle: {
    idField: 'vehicleId',
    profileIdField: 'vehicleOwnerId',
    titleField: 'vehicleName',
    subtitleField: 'driverName',
  },
};

/** Takes a season or a standings document. */
export function getRowFields({ pointsBasis }) {
  return ROW_FIELDS[pointsBasis ?? 'driver'];
}
