import { groupBy } from '@domain/collections';
import { compareByLastName, getFullName } from '@domain/competitorNames';
import { normalizeText } from '@domain/normalizeText';
import { markCardEnds } from '@src/ui/markCardEnds';

const OTHER_INITIAL = '#';

/** Each competitor with their `name` and `vehicleNames`, A–Z by last name. */
export function buildRoster(competitors, vehicles) {
  const vehiclesByOwnerId = groupBy(vehicles, (vehicle) => vehicle.competitorId);
  return [...competitors].sort(compareByLastName).map((competitor) => ({
    ...competitor,
    name: getFullName(competitor),
    vehicleNames: (vehiclesByOwnerId.get(competitor.id) ?? []).map((vehicle) => vehicle.name),
  }));
}

export function getDriverSearchTexts(driver) {
  return [driver.name, driver.hometown, ...driver.vehicleNames];
}

function getInitial(driver) {
  const initial = normalizeText(driver.lastName).charAt(0).toUpperCase();
  return /[A-Z]/.test(initial) ? initial : OTHER_INITIAL;
}

/** List items for one card of drivers. `sectionId` keeps ids unique when a driver is in two cards. */
export function buildDriverItems(drivers, sectionId) {
  return markCardEnds(
    drivers.map((driver) => ({ type: 'driver', id: `${sectionId}/${driver.id}`, driver })),
  );
}

function buildSection(title, drivers, initial) {
  if (drivers.length === 0) return [];
  return [{ type: 'header', id: title, title, initial }, ...buildDriverItems(drivers, title)];
}

/** The roster's list: the followed drivers, then a section for each initial. */
export function buildSectionItems(drivers, favoriteIds) {
  const favorites = drivers.filter((driver) => favoriteIds.has(driver.id));
  const sections = [...groupBy(drivers, getInitial)];
  return [
    ...buildSection('Following', favorites),
    ...sections.flatMap(([initial, sectionDrivers]) =>
      buildSection(initial, sectionDrivers, initial),
    ),
  ];
}
