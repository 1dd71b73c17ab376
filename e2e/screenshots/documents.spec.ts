import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { PROJECT_ROOT } from '../support/environment';
import { SCREENSHOT_DIRECTORY } from '../support/screenshots';

const EMAIL_DIRECTORY = path.join(SCREENSHOT_DIRECTORY, 'emails');

test('PDF pages and e-mails', async ({ page }) => {
  // Writes the PDF pages as PNG files and the e-mails as HTML files.
  execSync('poetry -C server run python -m dev.screenshots', { cwd: PROJECT_ROOT });

  for (const fileName of readdirSync(EMAIL_DIRECTORY).filter((name) => name.endsWith('.html'))) {
    const htmlPath = path.join(EMAIL_DIRECTORY, fileName);
    await page.setContent(readFileSync(htmlPath, 'utf8'));
    await page.screenshot({ path: htmlPath.replace(/\.html$/, '.png'), fullPage: true });
  }
});
