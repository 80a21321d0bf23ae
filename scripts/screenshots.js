// Usage: npm run screenshots -- [filter...] [--theme light|dark] [--width 320] [--height 1600]
//                               [--text-scale 2]
import { parseArgs } from 'node:util';

import { runWithBrowser } from '../tests/support/browser/runWithBrowser.js';
import { runWithoutTriggers } from './emulators/triggers.js';
import { listModules } from './listModules.js';
import { captureScene } from './screenshots/captureScene.js';

const THEMES = ['light', 'dark'];
const DEFAULTS = { width: '390', height: '844', 'text-scale': '1' };

const { values, positionals: filters } = parseArgs({
  allowPositionals: true,
  options: Object.fromEntries(
    ['theme', ...Object.keys(DEFAULTS)].map((name) => [name, { type: 'string' }]),
  ),
});

function readPositiveNumber(name) {
  const number = Number(values[name] ?? DEFAULTS[name]);
  if (!(number > 0)) throw new Error(`--${name} must be a positive number: "${values[name]}"`);
  return number;
}

function readOptions() {
  if (values.theme && !THEMES.includes(values.theme)) {
    throw new Error(`--theme must be light or dark: "${values.theme}"`);
  }
  const suffix = Object.keys(DEFAULTS)
    .filter((name) => values[name])
    .map((name) => `-${name}-${values[name]}`)
    .join('');
  return {
    themes: values.theme ? [values.theme] : THEMES,
    width: readPositiveNumber('width'),
    height: readPositiveNumber('height'),
    textScale: readPositiveNumber('text-scale'),
    getFilePath: (scene, theme) => `screenshots/${scene.name}${suffix}-${theme}.png`,
  };
}

function reportFailure(name, error) {
  console.error(`FAILED ${name}: ${error.stack}`);
  process.exitCode = 1;
}

/** The scenes whose `<file name>/<scene name>` contains one of the filters. */
async function loadScenes() {
  const scenes = [];
  for (const { name, importModule } of listModules('scripts/screenshots/scenes', '.js')) {
    const isSelected = (scene) =>
      filters.length === 0 || filters.some((filter) => `${name}/${scene.name}`.includes(filter));
    await importModule().then(
      (module) => scenes.push(...module.scenes.filter(isSelected)),
      (error) => reportFailure(name, error),
    );
  }
  // Scenes on the default documents go first, so that those load once.
  return [
    ...scenes.filter((scene) => !scene.documents),
    ...scenes.filter((scene) => scene.documents),
  ];
}

async function captureScenes(scenes, options) {
  for (const scene of scenes) {
    await captureScene(scene, options).then(
      () => console.log(options.getFilePath(scene, options.themes.join('|'))),
      (error) => reportFailure(scene.name, error),
    );
  }
}

const options = readOptions();
const scenes = await loadScenes();
if (scenes.length === 0) throw new Error(`No scene matches: ${filters.join(', ')}`);
await runWithBrowser(() => runWithoutTriggers(() => captureScenes(scenes, options)));
