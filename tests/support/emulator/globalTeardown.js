export default async function tearDownEmulators() {
  await globalThis.emulatorSuite.stop();
}
