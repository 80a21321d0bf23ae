// Usage: npm run check:bundles
// Exports the production entry for iOS and Android, and checks that it holds no development code.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expoEnvironment.js';
import { runCommand } from './runCommand.js';

const OUTPUT_DIRECTORY = 'build/native';
const PLATFORMS = ['ios', 'android'];
const BYTECODE_TARGET_MB = 7.5;
const DEVELOPMENT_SOURCE =
  /^\/(dev|tests|scripts|benchmarks)\/|^\/(src|app|functions)\/.*\.test\.js$/;
const PLACEHOLDER_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'placeholder',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'placeholder',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'placeholder',
  EXPO_PUBLIC_BUGSNAG_API_KEY: 'placeholder',
};

// The Hermes compiler has no build for Linux on Arm.
const hasBytecode = !(process.platform === 'linux' && process.arch === 'arm64');

function exportBundles() {
  // Metro caches inlined settings, so the placeholders get a cache that no real build reads.
  const temporaryDirectory = path.join(os.tmpdir(), 'drawbar-bundle-check');
  fs.mkdirSync(temporaryDirectory, { recursive: true });
  const args = [
    'export',
    ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
    ...['--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    ...(hasBytecode ? [] : ['--no-bytecode']),
  ];
  return runCommand('expo', args, {
    env: {
      ...EXPO_ENVIRONMENT,
      ...PLACEHOLDER_SETTINGS,
      EXPO_NO_DOTENV: '1',
      TMPDIR: temporaryDirectory,
    },
  });
}

function checkBundle(platform) {
  const metadata = JSON.parse(fs.readFileSync(`${OUTPUT_DIRECTORY}/metadata.json`, 'utf8'));
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  // Without this, a change in the format of the paths would make the next check pass for nothing.
  if (!sources.includes('/src/App.js'))
    throw new Error(`${bundlePath}.map does not list /src/App.js`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle holds development code: ${developmentSources.join(', ')}`,
    );
  }

  const sizeMb = fs.statSync(bundlePath).size / 1e6;
  const verdict = sizeMb <= BYTECODE_TARGET_MB ? 'met' : 'MISSED';
  const size = hasBytecode
    ? `Hermes bytecode ${sizeMb.toFixed(2)} MB (target ${BYTECODE_TARGET_MB} MB: ${verdict})`
    : 'bytecode not measured on this machine';
  console.log(`${platform}: ${sources.length} modules, no development code, ${size}`);
}

process.exitCode = await exportBundles();
if (process.exitCode === 0) PLATFORMS.forEach(checkBundle);
