import { normalizeText } from './normalizeText.js';

/** Phone keyboards turn double quotes and two hyphens into other characters as they are typed. */
function normalizeName(name) {
  return normalizeText(name).replace(/[ "“”—]/g, '');
}

/** Whether `typedName` confirms the deletion of the record called `name`. Ignores case and spaces. */
export function matchesConfirmationName(typedName, name) {
  return normalizeName(typedName) === normalizeName(name);
}
