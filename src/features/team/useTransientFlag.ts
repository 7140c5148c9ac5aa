import { useEffect, useState } from 'react';

/** Long enough to read a word or two. */
const FLAG_DURATION_MS = 2_500;

/** Returns a flag for brief feedback, which clears itself, and the function that sets it. */
export function useTransientFlag(): [isSet: boolean, setFlag: () => void] {
  const [isSet, setIsSet] = useState(false);
  useEffect(() => {
    if (!isSet) return;
    const timer = setTimeout(() => setIsSet(false), FLAG_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isSet]);
  return [isSet, () => setIsSet(true)];
}
