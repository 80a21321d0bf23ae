const FAIR_PRICES = [
  { label: 'Adult', priceCents: 2000 },
  { label: 'Ages 6–12', priceCents: 800 },
  { label: 'Under 6', priceCents: 0 },
  { label: 'Pit pass', priceCents: 3500 },
];
const NATIONALS_PRICES = [
  { label: 'Adult', priceCents: 2500 },
  { label: 'Ages 6–12', priceCents: 1000 },
  { label: 'Under 6', priceCents: 0 },
  { label: 'Pit pass', priceCents: 4250 },
];
const TOWN_PRICES = [
  { label: 'Adult', priceCents: 1500 },
  { label: 'Kids', priceCents: 0 },
];
const FREE_PRICES = [{ label: 'Everyone', priceCents: 0 }];

function createVenue(venueName, streetAddress, city, state, lat, lng) {
  return { venueName, streetAddress, city, state, lat, lng };
}

export const LIVE_EVENT_INDEX = 6;

/** The events of each season in date order. Their names suit any month, as the dates move. */
export const EVENTS = [
  {
    name: 'Green Flag Opener',
    ...createVenue(
      'Vernon County Fairgrounds',
      '210 Fairground Rd',
      'Viroqua',
      'WI',
      43.5672,
      -90.8882,
    ),
    prices: FAIR_PRICES,
  },
  {
    name: 'Coulee Country Classic',
    ...createVenue('Veterans Park', '400 Park St', 'Cashton', 'WI', 43.7419, -90.7793),
    prices: TOWN_PRICES,
    gatesOpen: '11:00',
    startTime: '13:00',
  },
  {
    name: 'Root River Showdown',
    ...createVenue(
      'Fillmore County Fairgrounds',
      '413 Fillmore St E',
      'Preston',
      'MN',
      43.6716,
      -92.0771,
    ),
    prices: FAIR_PRICES,
  },
  {
    name: 'Driftless Diesel Night',
    ...createVenue(
      'Allamakee County Fairgrounds',
      '300 Allamakee St',
      'Waukon',
      'IA',
      43.2794,
      -91.4757,
    ),
    prices: FAIR_PRICES,
    rainedOutClassName: 'Light Limited',
  },
  {
    name: 'Dairyland Dust-Up',
    ...createVenue("Firemen's Park", '120 Mill St', 'Hillsboro', 'WI', 43.6522, -90.344),
    prices: TOWN_PRICES,
  },
  {
    name: 'Legion Park Pull',
    ...createVenue('Legion Park', '1116 Angelo Rd', 'Sparta', 'WI', 43.9519, -90.7935),
    prices: TOWN_PRICES,
    gatesOpen: '16:00',
    startTime: '18:00',
  },
  {
    name: 'Prairie Thunder Nationals',
    ...createVenue('Recreation Park', '1625 Butts Ave', 'Tomah', 'WI', 43.9725, -90.5174),
    prices: NATIONALS_PRICES,
  },
  {
    name: 'Badger Bluff Shootout',
    ...createVenue(
      'Sauk County Fairgrounds',
      '700 Washington Ave',
      'Baraboo',
      'WI',
      43.4719,
      -89.7254,
    ),
    prices: FAIR_PRICES,
    notice: 'Park in the north lot. No carry-in coolers.',
  },
  {
    name: 'River Bottom Rumble',
    ...createVenue('Riverside Arena', '58 Levee Rd', 'Winona', 'MN', 44.0554, -91.6664),
    prices: TOWN_PRICES,
    notice: 'Cancelled because the track is flooded.',
    isCancelled: true,
  },
  {
    name: 'Full Moon Pull',
    ...createVenue('Expo Grounds', '900 E Main St', 'Decorah', 'IA', 43.3016, -91.7746),
    prices: FREE_PRICES,
  },
  {
    name: 'Three Rivers Finals',
    ...createVenue(
      'Grant County Fairgrounds',
      '916 E Elm St',
      'Lancaster',
      'WI',
      42.8497,
      -90.6979,
    ),
    prices: NATIONALS_PRICES,
    gatesOpen: '15:30',
    startTime: '17:30',
  },
];

/**
 * One date per event, with the live event on `today` (a Luxon DateTime). Near either end of the
 * year the events move closer together, and one that does not fit in the year has the date null.
 */
export function getEventDates(today) {
  const daysBefore = today.ordinal - 1;
  const daysAfter = today.daysInYear - today.ordinal;
  const eventCountAfter = EVENTS.length - 1 - LIVE_EVENT_INDEX;
  const intervalBefore = Math.max(1, Math.min(7, Math.floor(daysBefore / LIVE_EVENT_INDEX)));
  const intervalAfter = Math.max(1, Math.min(7, Math.floor(daysAfter / eventCountAfter)));

  return EVENTS.map((event, index) => {
    const eventOffset = index - LIVE_EVENT_INDEX;
    const date = today.plus({
      days: eventOffset * (eventOffset < 0 ? intervalBefore : intervalAfter),
    });
    return date.year === today.year ? date : null;
  });
}
