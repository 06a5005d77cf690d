import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { runScript } from './runScript';

const BUNDLE_DIRECTORY = path.resolve(__dirname, '../dist/_expo/static/js');

const listBundledSources = (platform: string): string[] => {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.map'))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(directory, fileName), 'utf8'))
          .sources,
    );
};

void runScript(() => {
  for (const platform of ['ios', 'android']) {
    const sources = listBundledSources(platform);
    if (!sources.includes('/App.tsx'))
      throw new Error(`The ${platform} source map does not list /App.tsx`);

    const forbiddenSources = sources.filter((source) =>
      /^\/(dev|test|scripts)\//.test(source),
    );
    if (forbiddenSources.length > 0)
      throw new Error(
        `The ${platform} bundle contains ${forbiddenSources.join(', ')}`,
      );
    console.log(
      `${platform}: ${sources.length} modules, none from dev/, test/ or scripts/.`,
    );
  }
});
