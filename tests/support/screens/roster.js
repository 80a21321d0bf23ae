import { buildCompetitor, buildVehicle } from '../documents';

export const ROSTER = {
  ...buildCompetitor(),
  ...buildCompetitor({ id: 'munoz', firstName: 'Rosa', lastName: 'Muñoz', hometown: '' }),
  ...buildVehicle(),
};
