import { readFileSync, writeFileSync } from 'node:fs';

import { test, type Page } from '@playwright/test';

import { buildAircraft, buildRoute, TEST_DATE } from '../builders';

const ACCEPTED_SETTINGS = {
  distanceUnit: 'NM',
  disclaimerAccepted: true,
  appearance: 'system',
  paperSize: 'A5',
};

/** Shifts Date without touching timers, so that animations and gestures run in real time. */
const shiftClock = (startMs) => {
  const SystemDate = Date;
  const offsetMs = startMs - SystemDate.now();
  const getNow = () => SystemDate.now() + offsetMs;
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, args) =>
      args.length > 0 ? new target(...args) : new target(getNow()),
    get: (target, property) => (property === 'now' ? getNow : target[property]),
  });
};

const seedStorage = (records) => {
  if (sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  for (const [name, data] of Object.entries(records)) {
    localStorage.setItem(
      `legwork/${name}/1`,
      typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
    );
  }
};

/** Operates the app as a user does: by role and visible text. */
export class AppDriver {
  constructor(readonly page: Page) {}

  async launchFresh() {
    await this.page.addInitScript(shiftClock, TEST_DATE.getTime());
    const catalogResponse = this.page.waitForResponse(/bundledCatalog/, {
      timeout: 60_000,
    });
    await this.page.goto('/');
    await (await catalogResponse).finished();
  }

  /** Launches past the disclaimer. A string in `records` is stored as it is. */
  async launch(records = {}) {
    await this.page.addInitScript(seedStorage, {
      settings: ACCEPTED_SETTINGS,
      ...records,
    });
    await this.launchFresh();
  }

  launchWithRoute(points, records = {}) {
    return this.launch({
      aircraft: [buildAircraft()],
      route: buildRoute(points),
      ...records,
    });
  }

  getButton(name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getText(text) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  getField(name) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getRows(testId) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  async press(...names) {
    for (const name of names) await this.getButton(name).click();
  }

  pressInDialog(name) {
    return this.page
      .getByRole('dialog')
      .getByRole('button', { name, exact: true })
      .click();
  }

  openTab(name) {
    return this.page.getByRole('tab', { name, exact: true }).click();
  }

  chooseOption(name) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  async fillFields(values) {
    for (const [name, value] of Object.entries(values))
      await this.getField(name).fill(value);
  }

  async searchPoints(query) {
    await this.page.getByTestId('point-search').fill(query);
  }

  async pickAirport(code) {
    await this.searchPoints(code);
    await this.getRows('search-result')
      .filter({ hasText: code })
      .first()
      .click();
  }

  async typeRoute(text) {
    await this.press('Type route');
    await this.page.getByTestId('route-text').fill(text);
    await this.press('Use route');
  }

  async choosePointAction(index, name) {
    await this.getRows('route-point')
      .nth(index)
      .getByRole('button')
      .first()
      .click();
    await this.pressInDialog(name);
  }

  async pickFile(buttonName, name, content) {
    // Playwright decodes a buffer inside the page, which takes seconds for 5 MB on a throttled CPU.
    const filePath = test.info().outputPath(name);
    writeFileSync(filePath, content);
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(buttonName);
    await (await chooser).setFiles(filePath);
  }

  async importFile(
    name,
    content = readFileSync(`${__dirname}/../fixtures/kml/${name}`),
  ) {
    await this.openTab('Waypoints');
    await this.pickFile('Import KML', name, content);
  }

  async download(buttonName) {
    const pendingDownload = this.page.waitForEvent('download', {
      timeout: 60_000,
    });
    await this.press(buttonName);
    const download = await pendingDownload;
    return {
      name: download.suggestedFilename(),
      content: readFileSync(await download.path()),
    };
  }
}
