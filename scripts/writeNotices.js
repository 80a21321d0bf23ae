// Writes the About screen's open-source notices from the installed runtime dependencies.
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

const OUTPUT_PATH = 'src/more/notices.json';

function readManifest(directory) {
  return JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
}

/** Joins hard-wrapped lines, so that a phone can wrap each paragraph to its own width. */
function unwrapParagraphs(text) {
  const paragraphs = text.trim().split(/\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/\s+/g, ' ').trim()).join('\n\n');
}

function buildNotice(name) {
  const directory = path.join('node_modules', name);
  const { license } = readManifest(directory);
  const licenseTexts = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .map((fileName) => unwrapParagraphs(readFileSync(path.join(directory, fileName), 'utf8')));
  return { id: name, license, text: licenseTexts.join('\n\n') };
}

const notices = Object.keys(readManifest('.').dependencies).map(buildNotice);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(notices, null, 2)}\n`);
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}.`);
