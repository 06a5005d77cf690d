import { requireFullEdition } from './requireFullEdition';

it.each([69_899, 76_000])(
  'refuses %d airports and names the command to run',
  (airportCount) => {
    expect(() => requireFullEdition(airportCount)).toThrow(
      'npm run airports:update',
    );
  },
);

it('accepts more than 76,000 airports', () => {
  expect(() => requireFullEdition(76_001)).not.toThrow();
});
