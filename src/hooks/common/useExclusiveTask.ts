import { useRef, useState } from 'react';

export interface ExclusiveTask {
  /** The key of the running task. */
  busyKey?: string;
  /** Ignored while another task runs, so a double tap acts once. */
  runTask: (key: string, task: () => Promise<void>) => Promise<void>;
}

export const useExclusiveTask = (): ExclusiveTask => {
  const isRunningRef = useRef(false);
  const [busyKey, setBusyKey] = useState<string>();

  const runTask: ExclusiveTask['runTask'] = async (key, task) => {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setBusyKey(key);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setBusyKey(undefined);
    }
  };

  return { busyKey, runTask };
};
