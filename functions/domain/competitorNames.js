const collator = new Intl.Collator('en-US', { sensitivity: 'base', ignorePunctuation: true });

export function getFullName({ firstName, lastName }) {
  return `${firstName} ${lastName}`;
}

/** A–Z without regard to case, accents or punctuation, so "de Boer" follows "Davis". */
export function compareByLastName(a, b) {
  return collator.compare(a.lastName, b.lastName) || collator.compare(a.firstName, b.firstName);
}
