import { AxeBuilder } from '@axe-core/playwright';

/** Emulates a phone's 200% text setting, which browsers and react-native-web do not have. */
export const emulateDoubleText = async (page) => {
  await page.route(/index-.*\.js$/, async (route) => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript',
      body: bundle.replaceAll('fontScale:1,', 'fontScale:2,'),
    });
  });
  await page.addInitScript(() => {
    const { insertRule } = CSSStyleSheet.prototype;
    CSSStyleSheet.prototype.insertRule = function (rule, index) {
      const scaledRule = rule.replace(
        /(font-size|line-height):(\d+)px/g,
        (_, name, size) => `${name}:${size * 2}px`,
      );
      return insertRule.call(this, scaledRule, index);
    };
  });
};

/**
 * getAnimations() alone is not enough: toasts and pressed controls fade from JavaScript, and
 * react-native-web gives a Modal its role in a render that follows the end of its animation.
 */
const isScreenSettled = () => {
  const isOpaque = (element) =>
    !element ||
    (getComputedStyle(element).opacity === '1' &&
      isOpaque(element.parentElement));

  const fadingElements = document.querySelectorAll(
    'button, [role=radio], [role=status]',
  );
  return (
    document.getAnimations().length === 0 &&
    [...fadingElements].every(isOpaque) &&
    !document.querySelector('[aria-modal]:not([role=dialog])')
  );
};

const findLayoutFaults = () => {
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const describeElement = (element) =>
    element.ariaLabel ?? element.textContent.slice(0, 40);

  const controls = document.querySelectorAll(
    'button, input, textarea, [role=tab], [role=radio], [role=checkbox]',
  );
  const smallTargets = [...controls].filter(isShown).filter((control) => {
    const { width, height } = control.getBoundingClientRect();
    return Math.round(Math.min(width, height)) < 44;
  });
  const clippedTexts = [...document.querySelectorAll('div[dir=auto]')]
    .filter(isShown)
    .filter((text) => {
      const { left, right } = text.getBoundingClientRect();
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1
      );
    });
  return [
    ...smallTargets.map(
      (control) => `target under 44 points: ${describeElement(control)}`,
    ),
    ...clippedTexts.map((text) => `clipped text: ${describeElement(text)}`),
  ];
};

/** Returns the serious axe violations, small targets and clipped texts of the settled screen. */
export const auditScreen = async (page) => {
  await page.waitForFunction(isScreenSettled);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .analyze();
  return [
    ...violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
    ...(await page.evaluate(findLayoutFaults)),
  ];
};
