import { useRef, useState } from 'react';

export type Action = () => unknown;

interface ExclusiveAction {
  isRunning: boolean;
  runAction: () => void;
}

/** Wraps `action` so that calls are ignored until the promise that it returned has settled. */
export function useExclusiveAction(action: Action): ExclusiveAction {
  // State changes only with the next render, which a second tap can precede.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(): void {
    if (isRunningRef.current) return;
    const result = action();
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
