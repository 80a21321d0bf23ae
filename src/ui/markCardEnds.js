/** Adds CardSlice's `isFirst` and `isLast` to the list items that make up one card. */
export function markCardEnds(items) {
  return items.map((item, index) => ({
    ...item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}
