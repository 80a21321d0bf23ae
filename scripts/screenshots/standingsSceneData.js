import { buildClass } from '../../tests/support/documents.js';

import { buildScoredSeason } from '../../tests/support/seasonDocuments.js';
import { SEED_DOCUMENTS } from './seedDocuments.js';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Vanderberg';
const LONG_VEHICLE_NAME = 'The Absolutely Unreasonable Expectations';

const EVENT_NAMES = [
  'Green Flag Opener',
  'Upper Mississippi Valley Threshing Reunion',
  'Root River Showdown',
  'Legion Park Pull',
];

const VOSS = { driver: 'Marcy Voss', vehicle: 'Red Menace' };
const GUEST = { driver: 'Tess Amundsen', vehicle: 'Red Menace', vehicleOwnerId: 'marcy-voss' };
const LONG = { driver: LONG_NAME, vehicle: LONG_VEHICLE_NAME };
const KUEHL = { driver: 'Dale Kuehl', vehicle: 'Green Streak' };
const BRANDT = { driver: 'Wade Brandt', vehicle: 'Night Shift' };
const HARTWIG = { driver: 'Cole Hartwig', vehicle: 'Hay Fever' };

const ENTRIES_BY_EVENT = [
  [
    { ...VOSS, pulls: ['FP', 304.246] },
    { ...LONG, pulls: ['FP', 299.113] },
    { ...KUEHL, pulls: [288.507] },
    { ...BRANDT, pulls: [250] },
    { ...HARTWIG, pulls: [250] },
  ],
  [
    { ...GUEST, pulls: [301.872] },
    { ...LONG, pulls: [304.246] },
    { ...KUEHL, pulls: [290.031] },
    { ...VOSS, vehicle: 'Plan B', pulls: [311.604], exhibition: true },
  ],
  [VOSS, LONG, KUEHL],
  [
    { ...VOSS, pulls: ['DQ'] },
    { ...VOSS, vehicle: 'Plan B', pulls: [240.125] },
    { ...LONG, pulls: [297.338] },
    { ...KUEHL, pulls: [298.114] },
  ],
];
const RAINED_OUT_EVENT_INDEX = 2;

/** A short season with long names and every kind of result, scored with the `season` options. */
export function buildVariedSeason(season) {
  const events = ENTRIES_BY_EVENT.map((entries, index) => ({
    entries,
    status: index === RAINED_OUT_EVENT_INDEX ? 'cancelled' : 'final',
    event: { name: EVENT_NAMES[index], date: `2026-06-1${index}` },
  }));
  const nextEvent = {
    entries: [VOSS, LONG],
    status: 'pending',
    event: { id: 'next', name: 'Badger Bluff Shootout', date: '2026-07-25' },
  };
  return buildScoredSeason({ season, events: [...events, nextEvent] });
}

export const ALL_OPTIONS_DOCUMENTS = buildVariedSeason({
  pointsBasis: 'vehicle',
  countedEventLimit: 3,
  distanceDecimalCount: 3,
  rainOutPoints: 5,
});

export const MANY_CLASSES_DOCUMENTS = Object.assign(
  { ...SEED_DOCUMENTS },
  ...Array.from({ length: 32 }, (_, index) =>
    buildClass({
      id: `farm-stock-${index}`,
      seasonId: '2026',
      name: `${(4000 + index * 250).toLocaleString('en-US')} Farm Stock`,
      sort: 10 + index,
    }),
  ),
);
