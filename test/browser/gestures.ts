const STEP_COUNT = 20;
const STEP_INTERVAL_MS = 16;
const HOLD_MS = 200;

const createMouse = async ({ mouse }) => ({
  pressAt: async ({ x, y }) => {
    await mouse.move(x, y);
    await mouse.down();
  },
  moveTo: ({ x, y }) => mouse.move(x, y),
  releasePointer: () => mouse.up(),
});

const createTouch = async (page) => {
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, ...touchPoints) =>
    devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  return {
    pressAt: (point) => sendTouch('touchStart', point),
    moveTo: (point) => sendTouch('touchMove', point),
    releasePointer: () => sendTouch('touchEnd'),
  };
};

/** Drags from the centre of `locator` by an offset, with the pointer type 'mouse' or 'touch'. */
export const dragElement = async (
  locator,
  pointerType,
  { deltaX = 0, deltaY = 0 },
) => {
  const page = locator.page();
  const pointer = await (pointerType === 'mouse' ? createMouse : createTouch)(
    page,
  );
  const { x, y, width, height } = await locator.boundingBox();
  const getPoint = (step) => ({
    x: x + width / 2 + (deltaX * step) / STEP_COUNT,
    y: y + height / 2 + (deltaY * step) / STEP_COUNT,
  });

  await pointer.pressAt(getPoint(0));
  await page.waitForTimeout(HOLD_MS);
  for (let step = 1; step <= STEP_COUNT; step++) {
    await pointer.moveTo(getPoint(step));
    await page.waitForTimeout(STEP_INTERVAL_MS);
  }
  await pointer.releasePointer();
};
