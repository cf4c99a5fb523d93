import { useRef, useState } from 'react';

type ExclusiveTask = Readonly<{
  isRunning: boolean;
  runTask: (task: () => Promise<unknown>) => Promise<void>;
}>;

/** Runs one task at a time and ignores the others, so that a double tap saves or exports once. */
export function useExclusiveTask(): ExclusiveTask {
  // State alone is not enough: the second tap can arrive before the next render.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runTask(task: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await task();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return { isRunning, runTask };
}
