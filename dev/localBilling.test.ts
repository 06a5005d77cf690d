import { TEST_DATE } from '../test/builders';
import { InMemoryStorage } from '../test/InMemoryStorage';
import { createLocalBilling } from './localBilling';

const openStore = (storage, date = TEST_DATE) =>
  createLocalBilling({ storage, getCurrentDate: () => date }, () => true);

it('remembers a purchase across restarts', async () => {
  const storage = new InMemoryStorage();
  await openStore(storage).purchase('lifetime');
  expect(await openStore(storage).restore()).toEqual([{ state: 'lifetime' }]);
});

it('expires a subscription after a month', async () => {
  const storage = new InMemoryStorage();
  await openStore(storage).purchase('monthly');
  expect(
    await openStore(storage, new Date('2027-02-08')).currentEntitlement(),
  ).toMatchObject({ state: 'expired' });
});
