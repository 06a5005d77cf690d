const TIME_SLICE_MS = 40;

const yieldToEventLoop = (): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, 0));

/** Runs `steps` in time slices so the UI stays responsive. Resolves to undefined once aborted. */
export const runInSlices = async <T>(
  steps: Generator<number, T>,
  onProgress: (progress: number) => void,
  signal: Pick<AbortSignal, 'aborted'>,
): Promise<T | undefined> => {
  let sliceStart = performance.now();
  while (!signal.aborted) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStart >= TIME_SLICE_MS) {
      onProgress(step.value);
      await yieldToEventLoop();
      sliceStart = performance.now();
    }
  }
  return undefined;
};
