import { computeDaylight } from 'flight/daylight';

const TROMSO = { lat: 69.683, lon: 18.919 };

it('puts the equinox sunrise at 0,0 near 06:04 UTC', () => {
  // Solar noon is at 12:07.5, and refraction adds 3.3 minutes to the six hours before it.
  const { sunrise } = computeDaylight(
    { lat: 0, lon: 0 },
    new Date('2027-03-20T12:00Z'),
  );
  expect(Math.abs(sunrise - new Date('2027-03-20T06:04Z'))).toBeLessThan(
    60_000,
  );
});

it('uses the day at the airport when the UTC date has moved on', () => {
  const { sunrise } = computeDaylight(
    { lat: 37.6, lon: -122.4 },
    new Date('2027-01-08T03:00Z'),
  );
  expect(sunrise.toISOString()).toMatch(/^2027-01-07T15/);
});

it('reports polar day', () => {
  expect(computeDaylight(TROMSO, new Date('2027-06-21T12:00Z'))).toMatchObject({
    isPolarDay: true,
    sunset: null,
    civilDusk: null,
  });
});

it('reports civil twilight during polar night', () => {
  expect(computeDaylight(TROMSO, new Date('2027-01-07T12:00Z'))).toMatchObject({
    isPolarNight: true,
    sunrise: null,
    civilDawn: expect.any(Date),
  });
});
