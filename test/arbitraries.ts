import * as fc from 'fast-check';

import { buildPoint, MARKUP_NAME } from './builders';

const createDegrees = (limit) =>
  fc.oneof(
    {
      weight: 6,
      arbitrary: fc
        .noBias(fc.integer({ min: -limit * 1e7, max: limit * 1e7 }))
        .map((units) => units / 1e7),
    },
    { weight: 1, arbitrary: fc.constantFrom(-limit, 0, 1e-7, limit) },
  );

export const positionArbitrary = fc.record({
  lat: createDegrees(90),
  lon: createDegrees(180),
});

const TEXT_PIECES = [
  MARKUP_NAME,
  ']]>',
  '<!--',
  '&amp;',
  '&#10;',
  '007',
  '  ',
  'é',
  '富',
  '🛩',
  '\u00a0',
];

const createText = (maxLength, extraPieces = []) =>
  fc
    .array(
      fc.oneof(fc.string(), fc.constantFrom(...TEXT_PIECES, ...extraPieces)),
      { minLength: 1 },
    )
    .map((pieces) => pieces.join('').trim())
    .filter((text) => text.length > 0 && text.length <= maxLength);

export const nameArbitrary = createText(60);

export const waypointFieldsArbitrary = fc
  .tuple(
    fc.record({
      name: nameArbitrary,
      ident: fc.option(fc.stringMatching(/^[A-Z0-9&<]{1,10}$/), {
        nil: undefined,
      }),
      notes: fc.option(createText(500, ['\n', '\n\n', '\t', '<br>']), {
        nil: undefined,
      }),
    }),
    positionArbitrary,
  )
  .map(([text, position]) => ({ ...text, ...position }));

export const pointsArbitrary = fc.array(
  fc
    .tuple(nameArbitrary, positionArbitrary)
    .map(([name, { lat, lon }]) => buildPoint(name, lat, lon)),
  { minLength: 2, maxLength: 12 },
);
