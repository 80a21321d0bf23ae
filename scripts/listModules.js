import { readdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

/** The files of `directory` whose names end in `suffix`, each as `{ name, importModule }`. */
export function listModules(directory, suffix) {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(suffix))
    .sort()
    .map((fileName) => ({
      name: path.basename(fileName, suffix),
      importModule: () => import(pathToFileURL(path.resolve(directory, fileName)).href),
    }));
}
