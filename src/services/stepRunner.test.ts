import { runInSlices } from 'services/stepRunner';

function* runSlowSteps(completedSteps) {
  for (const progress of [0.25, 0.5, 1]) {
    jest.advanceTimersByTime(100);
    completedSteps.push(progress);
    yield progress;
  }
  return 'finished';
}

beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout'] }));

it('reports progress between slices', async () => {
  const onProgress = jest.fn();
  expect(
    await runInSlices(runSlowSteps([]), onProgress, { aborted: false }),
  ).toBe('finished');
  expect(onProgress.mock.calls).toEqual([[0.25], [0.5], [1]]);
});

it('runs no further step once aborted', async () => {
  const controller = new AbortController();
  const completedSteps = [];
  await runInSlices(
    runSlowSteps(completedSteps),
    () => controller.abort(),
    controller.signal,
  );
  expect(completedSteps).toEqual([0.25]);
});
