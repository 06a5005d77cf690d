import { buildZigzag } from '../builders';
import { expect, test } from './fixtures';

test.beforeEach(async ({ app }) => {
  await app.launchWithRoute(buildZigzag(0));
  await app.press('More', 'Save route');
  await app.fillFields({ 'Route name': 'Local' });
  await app.press('Save');
  await app.typeRoute('KSFO KLAX');
});

test('a one-point route opens again after a restart', async ({ app, page }) => {
  await page.reload();
  await app.press('Saved routes', /^Local/);
  await expect(app.getRows('route-point')).toHaveText([/Turn 1/]);
});

test('a saved route is renamed', async ({ app }) => {
  await app.press('Saved routes', 'Options for Local', 'Rename');
  await app.fillFields({ 'Route name': 'Circuits' });
  await app.press('Save');
  await expect(app.getButton(/1 point/)).toHaveText([/^Circuits/]);
});

test('a duplicate is found by search', async ({ app }) => {
  await app.press('Saved routes', 'Options for Local', 'Duplicate');
  await expect(app.getButton(/1 point/)).toHaveCount(2);
  await app.fillFields({ 'Search routes': 'COPY' });
  await expect(app.getButton(/1 point/)).toHaveText([/^Local copy/]);
});

test('a saved route is deleted after confirmation', async ({ app }) => {
  await app.press('Saved routes', 'Options for Local', 'Delete', 'Delete');
  await expect(app.getText('No saved routes yet')).toBeVisible();
});

test('saving under a used name asks before replacing', async ({ app }) => {
  await app.press('More', 'Save route');
  await app.fillFields({ 'Route name': 'Local' });
  await app.press('Save', 'Replace', 'Saved routes');
  await expect(app.getButton(/^Local/)).toHaveText([/KSFO → KLAX/]);
});
