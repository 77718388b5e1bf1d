import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

/**
 * Runs the production entry point on an ephemeral loopback port, with only `settings` in its environment.
 * Rejects with the exit code and error output if it exits instead of listening.
 */
export function startRelayProcess(settings) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'relay/src/index.ts'], {
    env: { HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  const errorOutput = text(child.stderr);
  const exitCode = once(child, 'exit').then(([code]) => code);

  /** Resolves to the exit code. */
  function stopRelay(signal = 'SIGTERM') {
    child.kill(signal);
    return exitCode;
  }

  return new Promise((resolve, reject) => {
    child.stdout.once('data', (firstLogLine) =>
      resolve({ url: /http:[^"]+/.exec(firstLogLine)[0], stopRelay }),
    );
    exitCode.then(async (code) => reject(new Error(`exitCode=${code} ${await errorOutput}`)));
  });
}
