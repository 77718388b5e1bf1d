import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export function findChromium() {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const candidatePaths = directories.flatMap((directory) =>
    EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error('Chromium is required: add it to PATH or set CHROMIUM_PATH to its executable.');
  return executablePath;
}
