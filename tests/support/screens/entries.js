import { TEST_LOGINS } from '../../../dev/testLogins';
import { buildCompetitor, buildScoredClass, buildVehicle } from '../documents';
import { renderApp } from './renderApp';

const MARCY = { id: 'marcy-entry', driver: 'Marcy Voss', vehicle: 'Red Menace' };
export const DALE = { id: 'dale-entry', driver: 'Dale Kuehl', vehicle: 'Green Streak' };

const ROSTER = {
  ...buildCompetitor({ id: 'ike', firstName: 'Ike', lastName: 'de Boer' }),
  ...buildVehicle({ id: 'courage', competitorId: 'ike', name: 'Dutch Courage' }),
  ...buildVehicle({ id: 'plow', competitorId: 'ike', name: 'Snow Plow' }),
  ...buildVehicle({ id: 'pickup', competitorId: 'ike', name: 'Old Blue', vehicleType: 'truck' }),
};

export function renderEntries({
  entries = [MARCY, DALE],
  documents,
  login = TEST_LOGINS.scorekeeper,
} = {}) {
  return renderApp('/staff/entries/event/pro-stock', {
    login,
    documents: { ...buildScoredClass({ status: 'pending', entries }), ...ROSTER, ...documents },
  });
}
