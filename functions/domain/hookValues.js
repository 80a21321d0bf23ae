/** The fields of a hook that a scorekeeper enters, before any input. */
export const EMPTY_HOOK_VALUES = {
  distanceMilliFt: null,
  fullPull: false,
  disqualified: false,
  dqReason: '',
  voided: false,
};

export const HOOK_VALUE_FIELDS = Object.keys(EMPTY_HOOK_VALUES);

export function pickHookValues(hook) {
  return Object.fromEntries(HOOK_VALUE_FIELDS.map((field) => [field, hook[field]]));
}
