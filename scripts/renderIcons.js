// Usage: npm run icons
// Renders the PNGs that app.config.js names from assets/icon.svg.
import { readFileSync } from 'node:fs';

import { launchChromium } from '../tests/support/browser/chromium.js';

const SIZE_PX = 1024;

/** Android shows only a central circle of an adaptive icon or a splash image, so those shrink. */
function createMarkOnlyStyle(scale) {
  return `#background { display: none } #mark { transform: scale(${scale}); transform-origin: center }`;
}

const STYLES_BY_FILE_NAME = {
  'icon.png': '',
  'adaptive-icon.png': createMarkOnlyStyle(0.6),
  'monochrome-icon.png': `${createMarkOnlyStyle(0.6)} #hitch-pin { fill: #fff }`,
  'splash-icon.png': createMarkOnlyStyle(0.95),
};

const svg = readFileSync('assets/icon.svg', 'utf8');
const browser = await launchChromium();
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [fileName, style] of Object.entries(STYLES_BY_FILE_NAME)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${svg}`);
  // The App Store refuses an icon with an alpha channel.
  await page.screenshot({ path: `assets/${fileName}`, omitBackground: fileName !== 'icon.png' });
}
await browser.close();
