/** Steps through the staff forms. Each `create…` starts and ends on Staff home. */
import { getButton, getInput } from '../../support/browser/index.js';

/** Dates are typed as 2026-07-24 and times as 17:00. */
export async function fillInputs(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getInput(page, label).fill(text);
}

/** Presses Save, and waits until the form has closed. */
export async function saveForm(page, recordType) {
  const formUrl = page.url();
  await getButton(page, `Save ${recordType}`).click();
  await page.waitForURL((url) => url.href !== formUrl);
}

async function createFromList(page, { listTitle, recordType }, fillForm) {
  await getButton(page, new RegExp(`^${listTitle}, `)).click();
  await getButton(page, `New ${recordType}`).click();
  await fillForm();
  await saveForm(page, recordType);
  await getButton(page, 'Back').click();
  await page.getByRole('heading', { name: 'Staff home' }).waitFor();
}

/** Creates the first season, from the checklist. */
export async function createSeason(page, { name, year }) {
  await getButton(page, /^Create a season/).click();
  await fillInputs(page, { Name: name, Year: String(year) });
  await saveForm(page, 'season');
}

/** `vehicleType` is the label of its option: 'Tractor' or 'Truck'. */
export function createClass(page, { name, vehicleType = 'Tractor', weightLimit = '' }) {
  return createFromList(page, { listTitle: 'Classes', recordType: 'class' }, async () => {
    await fillInputs(page, { Name: name, 'Weight limit (lb)': weightLimit });
    await page.getByRole('tab', { name: vehicleType }).click();
  });
}

export function createCompetitor(page, { firstName, lastName, hometown = '', vehicleName = '' }) {
  return createFromList(page, { listTitle: 'Competitors', recordType: 'competitor' }, () =>
    fillInputs(page, {
      'First name': firstName,
      'Last name': lastName,
      Hometown: hometown,
      'Vehicle name': vehicleName,
    }),
  );
}

/** Fills an open, empty event form. `prices` are `[label, amount]` pairs, as typed. */
export async function fillEventForm(
  page,
  {
    name = 'Badger Bluff Shootout',
    date = '2026-07-25',
    gatesOpen = '17:00',
    startTime = '19:00',
    venueName = 'Sauk County Fairgrounds',
    city = 'Baraboo',
    state = 'WI',
    coordinates = '',
    prices = [],
    classNames = [],
  } = {},
) {
  await fillInputs(page, {
    Name: name,
    Date: date,
    'Gates open': gatesOpen,
    'Start time': startTime,
    Venue: venueName,
    City: city,
    State: state,
    Coordinates: coordinates,
  });
  for (const [index, [label, amount]] of prices.entries()) {
    await getButton(page, 'Add price').click();
    await getInput(page, `Price ${index + 1} label`).fill(label);
    await getInput(page, `Price ${index + 1} amount`).fill(amount);
  }
  for (const className of classNames) await getButton(page, `Add ${className}`).click();
}

/** Takes the values of `fillEventForm`. */
export function createEvent(page, event) {
  return createFromList(page, { listTitle: 'Events', recordType: 'event' }, () =>
    fillEventForm(page, event),
  );
}
