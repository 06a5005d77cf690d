import { buildWaypoints, buildZigzag } from '../builders';
import { expect, test } from './fixtures';
import { dragElement } from './gestures';

for (const pointerType of ['mouse', 'touch']) {
  test.describe(`by ${pointerType}`, () => {
    test.use({ hasTouch: pointerType === 'touch' });

    test('dragging a grip reorders the route', async ({ app, page }) => {
      await app.launchWithRoute(buildZigzag(2));
      await dragElement(app.getButton('Reorder Turn 1'), pointerType, {
        deltaY: 145,
      });
      await expect(app.getRows('route-point')).toHaveText([
        /Turn 2/,
        /Turn 3/,
        /Turn 1/,
      ]);
      await dragElement(app.getButton('Reorder Turn 3'), pointerType, {
        deltaY: -70,
      });
      await expect(app.getRows('route-point')).toHaveText([
        /Turn 3/,
        /Turn 2/,
        /Turn 1/,
      ]);
      await expect(page.getByRole('dialog')).toBeHidden();
    });

    test('swiping a route point removes it', async ({ app }) => {
      await app.launchWithRoute(buildZigzag(2));
      await dragElement(app.getRows('route-point').nth(1), pointerType, {
        deltaX: -140,
      });
      await app
        .getRows('route-point')
        .getByRole('button', { name: 'Remove' })
        .click();
      await expect(app.getRows('route-point')).toHaveText([/Turn 1/, /Turn 3/]);
    });

    test('swiping a waypoint deletes it after confirmation', async ({
      app,
    }) => {
      await app.launch({ waypoints: buildWaypoints(2) });
      await app.openTab('Waypoints');
      await dragElement(app.getButton(/^Mast 1/), pointerType, {
        deltaX: -140,
      });
      await app.press('Delete');
      await app.pressInDialog('Delete');
      await expect(app.getButton(/^Mast/)).toHaveText([/Mast 2/]);
    });
  });
}

test.describe('a long route', () => {
  test.use({ hasTouch: true });

  test('scrolls by touch on a row', async ({ app }) => {
    await app.launchWithRoute(buildZigzag(20));
    await dragElement(app.getRows('route-point').nth(6), 'touch', {
      deltaY: -400,
    });
    await expect(app.getButton('Reorder Turn 11')).toBeInViewport();
  });
});
