import { execFileSync } from 'node:child_process';

/** The Android manifest and Info.plist that Expo's config plugins would generate. */
function readNativeConfig() {
  const output = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(output)._internal.modResults;
}

const { android, ios } = readNativeConfig();

test('the Android manifest asks only for the network and the haptic', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);

  expect(permissionNames).toEqual(['android.permission.INTERNET', 'android.permission.VIBRATE']);
});

test('iOS asks only for the development client’s local network, which release builds strip', () => {
  const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

  expect(usageKeys).toEqual(['NSLocalNetworkUsageDescription']);
});
