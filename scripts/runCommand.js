import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs a command on this terminal and resolves with its exit code, or 1 if a signal ended it. */
export async function runCommand(command, args, { cwd, env } = {}) {
  const child = spawn(command, args, { cwd, env: { ...process.env, ...env }, stdio: 'inherit' });
  // Ctrl-C reaches the whole process group, but SIGTERM reaches this process only.
  function terminateChild() {
    child.kill();
    process.exit(1);
  }
  process.once('SIGTERM', terminateChild);
  try {
    const [exitCode] = await once(child, 'exit');
    return exitCode ?? 1;
  } finally {
    process.off('SIGTERM', terminateChild);
  }
}
