const ORDINAL_SUFFIXES = { 1: 'st', 2: 'nd', 3: 'rd' };

/** 1 is "1st", 12 is "12th", 22 is "22nd". */
export function formatOrdinal(number) {
  const isTeen = number % 100 >= 11 && number % 100 <= 13;
  return `${number}${(!isTeen && ORDINAL_SUFFIXES[number % 10]) || 'th'}`;
}

/** "1 win", "3 wins". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the non-empty parts of a detail line: "Wild Oats · Out of bounds". */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty parts with commas, as an address or a screen reader's sentence needs. */
export function joinPhrases(...parts) {
  return parts.filter(Boolean).join(', ');
}

export function formatWeight(weightLb) {
  return `${weightLb.toLocaleString('en-US')} lb`;
}

/** The first characters of the first and last word: "Ike de Boer" is "IB". */
export function formatInitials(name) {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0]);
  return (initials.length > 1 ? initials[0] + initials.at(-1) : initials.join('')).toUpperCase();
}

/** Joins the non-empty lines of a shared message. */
export function joinLines(...lines) {
  return lines.filter(Boolean).join('\n');
}

/** "tractor" is "Tractor". */
export function capitalizeText(text) {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Keeps a short phrase such as "304.246 ft" on one line. */
export function preventWrap(text) {
  return text.replaceAll(' ', '\u00a0');
}
