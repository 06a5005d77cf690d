import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { INITIAL_RECORDS } from 'constants/records';

import App from '../App';
import { buildAircraft, buildRoute, buildZigzag } from './builders';
import { createServices, createStorage } from './services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

/** Storage that holds an accepted disclaimer and a route that is ready to calculate. */
export const createPlannedStorage = (records = {}) =>
  createStorage({
    settings: { ...INITIAL_RECORDS.settings, disclaimerAccepted: true },
    aircraft: [buildAircraft()],
    route: buildRoute(buildZigzag(1)),
    ...records,
  });

export const findText = (text) =>
  screen.findByText(text, {}, { timeout: 10_000 });

export const findButton = (name) =>
  screen.findByRole('button', { name }, { timeout: 10_000 });

export const pressButton = async (name) => {
  const button = await findButton(name);
  await act(async () => {
    fireEvent.press(button);
  });
};

export const renderApp = async (overrides = {}) => {
  const services = createServices({
    storage: createPlannedStorage(),
    ...overrides,
  });
  render(<App services={services} />);
  await findButton('Calculate');
  return services;
};
