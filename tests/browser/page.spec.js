const { test, expect } = require('./support/fixtures');

test('a deep link loads the app, with its title, language and icon', async ({ page, request }) => {
  await page.goto('/stays/unknown');
  await expect(page.locator('#root')).not.toBeEmpty();
  await expect(page).toHaveTitle('Small Hotel');
  await expect(page.locator('html')).toHaveAttribute('lang', 'en');
  const icon = await request.get(await page.locator('link[rel=icon]').getAttribute('href'));
  expect(icon.headers()['content-type']).toMatch(/^image\//);
});

test.describe('before any script has run', () => {
  test.use({ colorScheme: 'dark', javaScriptEnabled: false });

  test('the page is already dark on a dark device', async ({ page }) => {
    await page.goto('/');
    await expect(page.locator('html')).toHaveCSS('background-color', 'rgb(15, 15, 15)');
  });
});
