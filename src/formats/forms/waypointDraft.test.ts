import { setHemisphere } from 'formats/forms/coordinateDraft';
import {
  createWaypointDraft,
  editCoordinate,
  finishCoordinate,
  setCoordinateFormat,
  validateWaypointDraft,
} from 'formats/forms/waypointDraft';

const decimalDraft = createWaypointDraft({ name: 'Mast', lat: 1, lon: 1 });
const minutesDraft = setCoordinateFormat(decimalDraft, 'minutes');

const enterMinutes = (axis, degreesText, minutesText) =>
  editCoordinate(
    editCoordinate(minutesDraft, axis, 'degreesText', degreesText),
    axis,
    'minutesText',
    minutesText,
  );

const typeKeystrokes = (axis, text, initialDraft = decimalDraft) => {
  let draft = initialDraft;
  for (let length = 0; length <= text.length; length++)
    draft = editCoordinate(draft, axis, 'degreesText', text.slice(0, length));
  return draft;
};

it('applies the sign of the degrees to the minutes', () => {
  expect(
    validateWaypointDraft(enterMinutes('lat', '-4', '30')).fields.lat,
  ).toBe(-4.5);
});

it.each([
  ['W 0', '54.35'],
  ['-0', '54,35'],
  ['0', '54.35′ W'],
])('keeps the sign of %s° %s', (degreesText, minutesText) => {
  expect(
    validateWaypointDraft(enterMinutes('lon', degreesText, minutesText)).fields
      .lon,
  ).toBeCloseTo(-0.905833, 6);
});

it('reopens a longitude under one degree west as west', () => {
  const { lon } = setCoordinateFormat(
    createWaypointDraft({ lat: 51, lon: -54.35 / 60 }),
    'minutes',
  );
  expect(lon).toMatchObject({
    hemisphere: 'W',
    degreesText: '0',
    minutesText: '54.35',
  });
});

it.each([40.08602, 37.42228990140251])(
  'saves %d unchanged after a switch of format',
  (lat) => {
    const draft = setCoordinateFormat(
      createWaypointDraft({ name: 'Mast', lat, lon: 1 }),
      'minutes',
    );
    expect(validateWaypointDraft(draft).fields.lat).toBe(lat);
  },
);

it.each(['60', '-5', '', 'abc'])('refuses the minutes %j', (minutesText) => {
  expect(
    validateWaypointDraft(enterMinutes('lat', '4', minutesText)).errors,
  ).toEqual({ lat: expect.any(String) });
});

it.each([
  ['lon', '00054W', -0.9],
  ['lat', '0030N', 0.5],
  ['lat', 'S373036', -37.51],
])('saves the compact %s %s as %d', (axis, text, expectedDeg) => {
  const draft = finishCoordinate(typeKeystrokes(axis, text), axis);
  expect(validateWaypointDraft(draft).fields?.[axis]).toBeCloseTo(
    expectedDeg,
    8,
  );
});

it('refuses a latitude of 95', () => {
  expect(validateWaypointDraft(typeKeystrokes('lat', '95')).errors).toEqual({
    lat: 'Latitude must be between −90 and 90',
  });
});

it('refuses 1e3 typed key by key', () => {
  expect(
    validateWaypointDraft(finishCoordinate(typeKeystrokes('lon', '1e3'), 'lon'))
      .errors.lon,
  ).toMatch(/Enter a number/);
});

it('moves a typed sign into the hemisphere control', () => {
  expect(
    finishCoordinate(typeKeystrokes('lon', '−122,5'), 'lon').lon,
  ).toMatchObject({ hemisphere: 'W', degreesText: '122,5' });
});

it('lets the hemisphere control override a typed sign', () => {
  const draft = typeKeystrokes('lon', '-122');
  expect(
    validateWaypointDraft({
      ...draft,
      lon: setHemisphere(draft.lon, 'lon', 'E'),
    }).fields.lon,
  ).toBe(122);
});

it.each([
  ['lat', 'degreesText'],
  ['lon', 'degreesText'],
  ['lat', 'minutesText'],
])('fills both coordinates from a pair pasted into %s %s', (axis, part) => {
  expect(
    editCoordinate(minutesDraft, axis, part, `33°30'00"S 151°15'00"E`),
  ).toMatchObject({
    lat: { hemisphere: 'S', degreesText: '33', minutesText: '30' },
    lon: { hemisphere: 'E', degreesText: '151', minutesText: '15' },
  });
});

it('reads a pair typed key by key only once it is complete', () => {
  expect(
    validateWaypointDraft(
      typeKeystrokes(
        'lat',
        '37.5, -122.25',
        createWaypointDraft({ name: 'Mast' }),
      ),
    ).fields,
  ).toMatchObject({ lat: 37.5, lon: -122.25 });
});

it('never replaces the other coordinate because of a typing error', () => {
  expect(validateWaypointDraft(typeKeystrokes('lon', '8.5,1')).errors).toEqual({
    lon: expect.any(String),
  });
});

it('reads a decimal comma as one number, not a pair', () => {
  expect(
    validateWaypointDraft(
      editCoordinate(decimalDraft, 'lat', 'degreesText', '48,137'),
    ).fields,
  ).toMatchObject({ lat: 48.137, lon: 1 });
});

it.each(['37 75', '37 75.5'])('reads %j as bad minutes, not a pair', (text) => {
  expect(
    validateWaypointDraft(
      editCoordinate(decimalDraft, 'lat', 'degreesText', text),
    ).errors.lat,
  ).toMatch(/Minutes/);
});

it('keeps a bad coordinate an error after a switch of format', () => {
  const draft = setCoordinateFormat(
    enterMinutes('lat', '37.5', '30'),
    'decimal',
  );
  expect(validateWaypointDraft(draft).errors).toEqual({
    lat: expect.any(String),
  });
});

it('refuses notes over 500 characters', () => {
  expect(
    validateWaypointDraft({ ...decimalDraft, notes: 'x'.repeat(501) }).errors,
  ).toEqual({ notes: 'Notes must be at most 500 characters' });
});
