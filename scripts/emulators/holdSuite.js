// The script that `firebase emulators:exec` runs. It exits when its stdin closes, so the suite
// shuts down with the process that started it, even one that was killed.
import { writeFileSync } from 'node:fs';

writeFileSync('ready', '');
process.stdin.resume();
