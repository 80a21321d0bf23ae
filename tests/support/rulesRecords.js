import * as builders from './documents.js';

/** A hook with the log record that the rules require in the same commit. */
export function buildHookWrite(fields = {}) {
  return { ...builders.buildHook(fields), ...builders.buildHookRevision(fields) };
}

function withNewId(build, defaults = {}) {
  return (fields) => build({ id: 'new', ...defaults, ...fields });
}

/**
 * By collection, `build(fields)` gives a valid commit that creates one document on top of the base
 * documents of the rules tests. That document comes first.
 */
export const BUILD_NEW_RECORD = {
  seasons: withNewId(builders.buildSeason, { isCurrent: false }),
  classes: withNewId(builders.buildClass),
  events: withNewId(builders.buildEvent),
  competitors: withNewId(builders.buildCompetitor),
  vehicles: withNewId(builders.buildVehicle),
  entries: withNewId(builders.buildEntry),
  sponsors: withNewId(builders.buildSponsor),
  hooks: buildHookWrite,
  admissionPrices: (fields) => ({
    ...builders.buildAdmissionPrice(fields),
    ...builders.buildEvent(),
  }),
  eventClasses: (fields) => builders.buildEventClass({ classId: 'new', ...fields }),
};
