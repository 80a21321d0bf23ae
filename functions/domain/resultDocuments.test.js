import { buildClass, buildSeason } from '../../tests/support/domain/builders.js';
import { buildResultDocuments } from './resultDocuments.js';

function buildDocuments(classStatus) {
  return buildResultDocuments({
    season: buildSeason({ rainOutPoints: 5 }),
    pullClass: { id: 'class', name: 'Pro Stock' },
    event: { id: 'event', name: 'Firecracker Pull', date: '2027-07-03', startTime: '18:00' },
    classStatus,
    ...buildClass('312.45'),
  });
}

describe('buildResultDocuments', () => {
  test('stores all that the screens display for a final class', () => {
    expect(buildDocuments('final')).toStrictEqual([
      {
        entryId: 'a',
        seasonId: 'season',
        classId: 'class',
        className: 'Pro Stock',
        eventId: 'event',
        eventName: 'Firecracker Pull',
        eventDate: '2027-07-03',
        eventStartTime: '18:00',
        competitorId: 'driver-a',
        driverName: 'Driver a',
        vehicleId: 'vehicle-a',
        vehicleName: 'Vehicle a',
        vehicleOwnerId: 'driver-a',
        hookOrder: 1,
        exhibition: false,
        outcome: 'positioned',
        position: 1,
        isShared: false,
        fullPull: false,
        bestDistanceMilliFt: 312450,
        pulls: [
          {
            attempt: 1,
            distanceMilliFt: 312450,
            fullPull: false,
            disqualified: false,
            dqReason: '',
          },
        ],
        placementPoints: 20,
        showUpPoints: 2,
        rainOutPoints: 0,
        points: 22,
      },
    ]);
  });

  test('gives a cancelled class rain-out results', () => {
    expect(buildDocuments('cancelled')).toMatchObject([{ rainOutPoints: 5, points: 5 }]);
  });

  test.each(['pending', 'pulling'])('gives a %s class no results', (classStatus) => {
    expect(buildDocuments(classStatus)).toEqual([]);
  });
});
