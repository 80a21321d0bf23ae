/** Phone keyboards replace straight quotes and double hyphens as they are typed. */
function normalizeName(name) {
  return name
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[-–—]+/g, '-')
    .replace(/\s/g, '');
}

/** Whether `typedName` confirms the deletion of the record called `name`. Ignores case and spaces. */
export function matchesConfirmationName(typedName, name) {
  return normalizeName(typedName) === normalizeName(name);
}
