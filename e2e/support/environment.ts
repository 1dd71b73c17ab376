import { existsSync } from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const APP_PORT = 8181;
export const API_PORT = 8100;

/** With E2E_APP_URL and E2E_API_URL set, for instance to those of `npm run dev`, no server starts. */
export const USES_RUNNING_SERVERS = Boolean(process.env.E2E_APP_URL && process.env.E2E_API_URL);
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`;
export const API_URL = process.env.E2E_API_URL ?? `http://127.0.0.1:${API_PORT}`;

// The headless shell comes first: it starts no browser UI process for each context.
const CHROMIUM_COMMANDS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

/** Returns CHROMIUM_PATH or the first match on PATH. `undefined` selects Playwright's own browser. */
export function findChromiumPath(): string | undefined {
  const candidatePaths = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => CHROMIUM_COMMANDS.map((command) => path.join(directory, command)));
  return process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
}
