import {
  createAircraftDraft,
  setFuelUnit,
  validateAircraftDraft,
} from 'formats/forms/aircraftDraft';

import { buildAircraft } from '../../../test/builders';

const draft = createAircraftDraft(
  buildAircraft({
    fuelBurnPerHour: 8.3,
    taxiFuel: 1.1,
    climbFuel: 2,
    usableFuel: 38,
  }),
);

it('converts every fuel figure with the unit', () => {
  expect(validateAircraftDraft(setFuelUnit(draft, 'LB')).fields).toMatchObject({
    fuelUnit: 'LB',
    fuelBurnPerHour: 49.8,
    taxiFuel: 6.6,
    climbFuel: 12,
    usableFuel: 228,
    cruiseTasKt: 120,
    reserveMin: 45,
  });
});

it('shows converted litres to two decimals', () => {
  expect(setFuelUnit(draft, 'L').usableFuel.text).toBe('143.85');
});

it('gives the first figures after converting there and back', () => {
  expect(['L', 'LB', 'USG'].reduce(setFuelUnit, draft)).toEqual(draft);
});

it('gives the first figures after converting, saving and converting back', () => {
  const litresDraft = createAircraftDraft(
    buildAircraft({ fuelUnit: 'L', fuelBurnPerHour: 30 }),
  );
  const { fields } = validateAircraftDraft(setFuelUnit(litresDraft, 'USG'));
  expect(setFuelUnit(createAircraftDraft(fields), 'L')).toEqual(litresDraft);
});

it.each([
  ['cruiseTasKt', '29'],
  ['cruiseTasKt', '401'],
  ['cruiseTasKt', '12abc'],
  ['fuelBurnPerHour', '0'],
  ['fuelBurnPerHour', '200.1'],
  ['taxiFuel', '-1'],
  ['taxiFuel', ''],
  ['reserveMin', '121'],
  ['reserveMin', '30.5'],
  ['usableFuel', '0'],
  ['usableFuel', '1e3'],
  ['climbFuel', '-1'],
])('puts the error for %s %j at that field', (field, text) => {
  expect(validateAircraftDraft({ ...draft, [field]: { text } })).toEqual({
    errors: { [field]: expect.any(String) },
  });
});

it.each([
  ['cruiseTasKt', '30', 30],
  ['fuelBurnPerHour', '200', 200],
  ['taxiFuel', '0', 0],
  ['reserveMin', '0', 0],
  ['usableFuel', '', undefined],
])('accepts %s %j', (field, text, value) => {
  expect(
    validateAircraftDraft({ ...draft, [field]: { text } }).fields[field],
  ).toBe(value);
});
