/** Map.groupBy, which Node 20 lacks. Keys and items keep their input order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) groups.set(key, []);
    groups.get(key).push(item);
  }
  return groups;
}

/** Splits `items` into runs. An item joins the run of its predecessor if `isSameRun` holds. */
export function splitIntoRuns(items, isSameRun) {
  const runs = [];
  items.forEach((item, index) => {
    if (index > 0 && isSameRun(items[index - 1], item)) runs[runs.length - 1].push(item);
    else runs.push([item]);
  });
  return runs;
}

/** Orders by code unit. Unlike localeCompare, it gives one order on every phone and the server. */
export function compareText(first = '', second = '') {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** `items` without `item` if it is among them, and otherwise with it at the end. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** A copy of `items` in random order. `getFraction` returns a number in [0, 1). */
export function shuffleItems(items, getFraction = Math.random) {
  return items
    .map((item) => ({ item, sortKey: getFraction() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
