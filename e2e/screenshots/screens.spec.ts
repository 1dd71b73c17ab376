import path from 'node:path';

import { loadScenarios } from './scenario';
import { test } from '../support/fixtures';
import { SCREENSHOT_DIRECTORY, waitForStableScreen } from '../support/screenshots';

// Reserves a status bar and a home indicator, so that content under either one shows up.
test.beforeEach(async ({ context, page }) => {
  const cdpSession = await context.newCDPSession(page);
  await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 28, bottom: 16 } });
});

for (const scenario of loadScenarios()) {
  test(scenario.name, async ({ page, app, user, t, language }, { project }) => {
    await scenario.showState({ page, app, user, t, language });
    await waitForStableScreen(page);

    await page.screenshot({
      path: path.join(SCREENSHOT_DIRECTORY, project.name, `${scenario.name}.png`),
      animations: 'disabled',
    });
  });
}
