const { readFileSync } = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { launchOptions } = require('./lib/browser');
const { ROOT } = require('./lib/run');

const GREEN = '#4F9D7E';

/** `bell` and `radius` are percentages of the side. Android masks all but the middle 61% of its icon. */
const PICTURES = {
  icon: { side: 1024, bell: 62, ground: GREEN, radius: 0 },
  'adaptive-icon': { side: 1024, bell: 44, ground: 'transparent', radius: 0 },
  splash: { side: 512, bell: 62, ground: GREEN, radius: 24 },
  favicon: { side: 96, bell: 74, ground: GREEN, radius: 24 },
  'notification-icon': { side: 96, bell: 88, ground: 'transparent', radius: 0 },
};

async function drawIcons() {
  const svg = readFileSync(path.join(ROOT, 'assets/bell.svg'), 'utf8');
  const browser = await chromium.launch(launchOptions());
  for (const [name, { side, bell, ground, radius }] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: side, height: side } });
    await page.setContent(`
      <style>
        div { position: fixed; inset: 0; display: grid; place-items: center; background: ${ground}; border-radius: ${radius}% }
        svg { width: ${bell}% }
      </style>
      <div>${svg}</div>`);
    await page.screenshot({ path: path.join(ROOT, `assets/${name}.png`), omitBackground: true });
  }
  await browser.close();
}

drawIcons();
