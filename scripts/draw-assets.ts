// Draws the icon, and the mark for the splash and Android, from assets/mark.svg.
import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { PALETTES } from '@/theme/palettes';

import { launchOptions } from './chromium';

async function draw(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  const mark = readFileSync('assets/mark.svg', 'utf8');
  await page.setContent(`<body style="margin:0;overflow:hidden">${mark}`);
  await page.screenshot({ path: 'assets/mark.png', omitBackground: true });
  await page.setContent(
    `<body style="margin:0;overflow:hidden;background:${PALETTES.dark.page}"><div style="scale:1.4">${mark}`,
  );
  await page.screenshot({ path: 'assets/icon.png' });
  await browser.close();
}

void draw();
