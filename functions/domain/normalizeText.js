/** Reduces text to what people type when they look for it: "Muñoz-O’Brien" is "munoz obrien". */
export function normalizeText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’‘`.]/g, '')
    .replace(/[\s,–-]+/g, ' ')
    .trim()
    .toLowerCase();
}
