import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { AppFixtures } from '../support/fixtures';

export interface ScenarioContext extends AppFixtures {
  page: Page;
}

/** One state of one screen. Each file in scenarios/ exports a list of them as `scenarios`. */
export interface Scenario {
  name: string;
  /** accessibility.spec.ts also runs axe on a main scenario. */
  isMain?: boolean;
  /** Resolves once the state is on screen. */
  showState(context: ScenarioContext): Promise<void>;
}

const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
const requireModule = createRequire(__filename);

/** Prefixes each name with its area: `settings/overview`. */
export function loadScenarios(): Scenario[] {
  return readdirSync(SCENARIO_DIRECTORY).flatMap((fileName) => {
    const scenarios: Scenario[] = requireModule(path.join(SCENARIO_DIRECTORY, fileName)).scenarios;
    const area = path.parse(fileName).name;
    return scenarios.map((scenario) => ({ ...scenario, name: `${area}/${scenario.name}` }));
  });
}
