import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { Resvg } from '@resvg/resvg-js';

import { LIGHT_PALETTE } from 'theme/colors';

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');

interface IconSpec {
  fileName: string;
  sizePx: number;
  logoPercent: number;
  /** Absent for a transparent background. */
  cornerPercent?: number;
}

const ICON_SPECS: IconSpec[] = [
  { fileName: 'icon.png', sizePx: 1024, logoPercent: 64, cornerPercent: 0 },
  // Android may mask everything outside the central 61% circle.
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoPercent: 44 },
  {
    fileName: 'splash-icon.png',
    sizePx: 512,
    logoPercent: 64,
    cornerPercent: 22,
  },
  { fileName: 'favicon.png', sizePx: 48, logoPercent: 72, cornerPercent: 22 },
];

const logoSvg = readFileSync(path.join(ASSET_DIRECTORY, 'logo.svg'), 'utf8');

for (const { fileName, sizePx, logoPercent, cornerPercent } of ICON_SPECS) {
  const offset = (100 - logoPercent) / 2;
  const background =
    cornerPercent === undefined
      ? ''
      : `<rect width="100" height="100" rx="${cornerPercent}" fill="${LIGHT_PALETTE.brand}"/>`;
  const logo = `<g transform="translate(${offset} ${offset}) scale(${logoPercent / 100})">${logoSvg}</g>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}${logo}</svg>`;
  writeFileSync(
    path.join(ASSET_DIRECTORY, fileName),
    new Resvg(svg, { fitTo: { mode: 'width', value: sizePx } })
      .render()
      .asPng(),
  );
}
