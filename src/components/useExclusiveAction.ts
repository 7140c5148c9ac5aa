import { useRef, useState } from 'react';

export type Action = () => unknown;

interface ExclusiveAction<Arguments extends unknown[]> {
  isRunning: boolean;
  runAction: (...args: Arguments) => void;
}

/** Wraps `action` so that calls are ignored until the promise that it returned has settled. */
export function useExclusiveAction<Arguments extends unknown[]>(
  action: (...args: Arguments) => unknown,
): ExclusiveAction<Arguments> {
  // State changes only with the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...args: Arguments): void {
    if (isRunningRef.current) return;
    const result = action(...args);
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    void result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
