import { spawnSync } from 'node:child_process';

const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'project',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app',
};

function runCheck(env) {
  return spawnSync(process.execPath, ['scripts/checkBuildSettings.js'], { env, encoding: 'utf8' });
}

test('a production build fails with the name of the missing variable', () => {
  const { status, stderr } = runCheck({ EAS_BUILD_PROFILE: 'production', ...FIREBASE_SETTINGS });

  expect(status).toBe(1);
  expect(stderr).toContain('Missing environment variables: EXPO_PUBLIC_BUGSNAG_API_KEY.');
});

test('a production build with every required variable passes', () => {
  const settings = { ...FIREBASE_SETTINGS, EXPO_PUBLIC_BUGSNAG_API_KEY: 'key' };

  expect(runCheck({ EAS_BUILD_PROFILE: 'production', ...settings }).status).toBe(0);
});

test('a development build needs no variable', () => {
  expect(runCheck({ EAS_BUILD_PROFILE: 'development' }).status).toBe(0);
});
