import { AxeBuilder } from '@axe-core/playwright';

import { loadScenarios } from './screenshots/scenario';
import { expect, test } from './support/fixtures';
import { waitForStableScreen } from './support/screenshots';

for (const scenario of loadScenarios().filter(({ isMain }) => isMain)) {
  test(`${scenario.name} has no serious or critical axe violation`, async ({
    page,
    app,
    user,
    t,
    language,
  }) => {
    await scenario.showState({ page, app, user, t, language });
    await waitForStableScreen(page);

    // Legacy mode skips the extra page that axe opens to reach iframes; the app has none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();

    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`)
      );
    expect(findings).toEqual([]);
  });
}
