import { getCalculationAccess } from 'store/calculationAccess';

import { TEST_DATE } from '../../test/builders';

const getAccessAfter = (state, ageDays) =>
  getCalculationAccess(
    {
      state,
      freeCalcsUsed: 0,
      lastVerifiedAt: new Date(TEST_DATE - ageDays * 86_400_000).toISOString(),
    },
    TEST_DATE,
  );

it.each([
  [-1.001, { kind: 'unverified' }],
  [-1, { kind: 'subscribed' }],
  [4.999, { kind: 'subscribed' }],
  [5, { kind: 'subscribed', verificationDueInDays: 2 }],
  [7, { kind: 'subscribed', verificationDueInDays: 1 }],
  [7.001, { kind: 'unverified' }],
])('treats a subscription verified %d days ago as %j', (ageDays, access) => {
  expect(getAccessAfter('subscribed', ageDays)).toEqual(access);
});

it('honours a lifetime purchase indefinitely', () => {
  expect(getAccessAfter('lifetime', 4000)).toEqual({ kind: 'lifetime' });
});
