import { normalizeText } from './normalizeText.js';

/** Also drops spaces and doubled letters, so that "Mc Connell" equals "McConnel". */
function normalizeName(name) {
  return normalizeText(name)
    .replace(/ /g, '')
    .replace(/(.)\1+/g, '$1');
}

function getNames({ firstName, lastName }) {
  return [normalizeName(firstName), normalizeName(lastName)];
}

const isShortFormPair = (a, b) => a.startsWith(b) || b.startsWith(a);

/**
 * The first of `competitors` who is probably the same person as `candidate`: the same last name
 * with the same or a shortened first name ("Dan", "Daniel"), or the two names exchanged.
 */
export function findLikelyDuplicate(candidate, competitors) {
  const [firstName, lastName] = getNames(candidate);
  if (firstName === '' || lastName === '') return undefined;
  return competitors.find((competitor) => {
    const [otherFirstName, otherLastName] = getNames(competitor);
    if (lastName === otherLastName) return isShortFormPair(firstName, otherFirstName);
    return firstName === otherLastName && lastName === otherFirstName;
  });
}
