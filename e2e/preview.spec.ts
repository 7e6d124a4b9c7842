import { pressButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getServerUrls } from './support/serverUrls';

test.beforeEach(async ({ page }) => {
  const { previewUrl, apiUrl, devApiUrl } = getServerUrls();
  await page.goto(`${previewUrl}?${new URLSearchParams({ apiUrl, devApiUrl })}`);
});

test('the control panel signs in as a test login', async ({ page }) => {
  await pressButton(page, /^Asha Rao/);

  await expect(page.frameLocator('iframe').getByRole('tab', { name: 'More' })).toBeVisible();
});

test('the session survives a reload of the preview', async ({ page }) => {
  const moreTab = page.frameLocator('iframe').getByRole('tab', { name: 'More' });
  await pressButton(page, /^Asha Rao/);
  await moreTab.waitFor();

  await page.reload();

  await expect(moreTab).toBeVisible();
});

test("the control panel shows a test login's card to the scanner", async ({ page }) => {
  const app = page.frameLocator('iframe');
  await page.getByRole('button', { name: /^Omar Haddad/ }).click();
  await app.getByText('Scan card or pass').click();
  await app.getByRole('radio', { name: /Main gate/ }).click();
  await app.getByText('Verify only').click();

  await page.getByRole('button', { name: 'Card of Ravi Menon' }).click();

  await expect(app.getByText('Access granted')).toBeVisible();
});
