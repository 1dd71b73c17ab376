import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, APP_URL, PROJECT_ROOT } from './environment';

const PYTHON = 'poetry -C server run python';

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'mysql+pymysql://root@127.0.0.1:3306');
databaseUrl.pathname = '/asfound_e2e';

const serverOptions = {
  cwd: PROJECT_ROOT,
  timeout: 120_000,
  env: {
    DATABASE_URL: databaseUrl.href,
    REDIS_URL: process.env.TEST_REDIS_URL ?? 'redis://127.0.0.1:6379/0',
    REDIS_KEY_PREFIX: 'asfound_e2e:',
    API_HOST: '127.0.0.1',
    API_PORT: String(API_PORT),
    DATA_DIRECTORY: path.join(PROJECT_ROOT, 'server/.data/e2e'),
  },
};

/** Playwright starts these in order, so the workers find a migrated database. */
export const WEB_SERVERS: PlaywrightTestConfig['webServer'] = [
  {
    ...serverOptions,
    name: 'api',
    command: `${PYTHON} -m dev.prepare_database --reset --no-demo-data && ${PYTHON} -m dev.main`,
    url: `${API_URL}/health`,
  },
  ...['mail', 'reports'].map((queueName) => ({
    ...serverOptions,
    name: `${queueName} worker`,
    command: `${PYTHON} -m dev.worker ${queueName}`,
    wait: { stderr: /worker is ready/ },
  })),
  {
    name: 'app',
    cwd: PROJECT_ROOT,
    timeout: 600_000,
    command: `npx expo export --platform web dev && npx expo serve dev/dist --port ${APP_PORT}`,
    url: APP_URL,
  },
];
