// `npm run dev`. Arguments after `--`, such as `--go` or `--clear`, go to the phone's Expo dev server.
import { spawn, type ChildProcess } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { DEVELOPMENT_RELAY_PORT } from '../src/config/environment';

const PHONE_PORT = 8081;
const PREVIEW_PORT = 8082;
const PARENT_CHECK_INTERVAL_MS = 500;
const RELAY_URL = `http://127.0.0.1:${DEVELOPMENT_RELAY_PORT}`;
const EXPO_CLI = require.resolve('expo/bin/cli');

// The same variables as the `expo` script in package.json.
const environment = {
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((address) => address?.family === 'IPv4' && !address.internal)?.address ?? '127.0.0.1';
}

/** Runs Node without a shell or npm in between, so that a signal reaches the server itself. */
function spawnWithPrefix(
  name: string,
  nodeArguments: string[],
  variables: Record<string, string>,
): ChildProcess {
  const server = spawn(process.execPath, nodeArguments, { env: { ...environment, ...variables } });
  for (const input of [server.stdout, server.stderr]) {
    createInterface({ input }).on('line', (line) => console.log(`[${name}] ${line}`));
  }
  return server;
}

console.log(`
  Phone    http://${findLanAddress()}:${PHONE_PORT} (Expo dev server)
  Preview  http://localhost:${PREVIEW_PORT}
  Relay    ${RELAY_URL} (${process.env.DATABASE_URL ? 'PostgreSQL' : 'in memory'})
`);

const servers = {
  // Inherits the terminal for Expo's QR code and keyboard commands.
  phone: spawn(
    process.execPath,
    [EXPO_CLI, 'start', '--port', String(PHONE_PORT), ...process.argv.slice(2)],
    {
      env: environment,
      stdio: 'inherit',
    },
  ),
  preview: spawnWithPrefix(
    'preview',
    [EXPO_CLI, 'start', 'dev/preview', '--localhost', '--port', String(PREVIEW_PORT)],
    { EXPO_PUBLIC_PREVIEW_RELAY_URL: RELAY_URL },
  ),
  relay: spawnWithPrefix('relay', ['--import', 'tsx', 'dev/relay/index.ts'], {
    PORT: String(DEVELOPMENT_RELAY_PORT),
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
  }),
};

let isStopping = false;

function stopServers(): void {
  if (isStopping) return;
  isStopping = true;
  for (const server of Object.values(servers)) server.kill('SIGTERM');
}

process.on('SIGINT', stopServers).on('SIGTERM', stopServers);
for (const [name, server] of Object.entries(servers)) {
  server.on('exit', (exitCode, signal) => {
    if (!isStopping && exitCode !== 0) {
      console.error(`The ${name} server exited with ${exitCode ?? signal}; stopping the others.`);
      process.exitCode = 1;
    }
    stopServers();
  });
}

// npm forwards a signal to its shell, which may exit without passing it on.
const parentProcessId = process.ppid;
setInterval(() => {
  if (process.ppid !== parentProcessId) stopServers();
}, PARENT_CHECK_INTERVAL_MS).unref();
