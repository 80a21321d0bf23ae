// Usage: npm run emulators [-- <command> [arguments]]
// Without a command, keeps a suite running for tests, screenshots and benchmarks to attach to.
import { once } from 'node:events';

import { PORTS } from './emulators/settings.js';
import { runWithSuite, startSuite, SUITE_LOG_PATH } from './emulators/suite.js';
import { runCommand } from './runCommand.js';

const [command, ...args] = process.argv.slice(2);

if (command) {
  process.exitCode = await runWithSuite(() => runCommand(command, args));
} else {
  const suite = await startSuite();
  console.log(
    `Emulators ready (pid ${process.pid}): Auth ${PORTS.auth}, Firestore ${PORTS.firestore}, ` +
      `Functions ${PORTS.functions}. Log: ${SUITE_LOG_PATH}`,
  );
  await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  await suite.stop();
}
