export const compareBySort = (a, b) => a.sort - b.sort;

export const compareByName = (a, b) => a.name.localeCompare(b.name);
