import { useEffect, useState } from 'react';

export const FLASH_DURATION_MS = 1800;

/**
 * True for FLASH_DURATION_MS after `changeKey` goes from one string to another. A null key stands
 * for data that the server has not confirmed, so catching up from the saved copy flashes nothing.
 */
export function useFlash(changeKey) {
  const [previousKey, setPreviousKey] = useState(changeKey);
  const [isFlashing, setIsFlashing] = useState(false);

  if (changeKey !== previousKey) {
    setPreviousKey(changeKey);
    setIsFlashing(changeKey !== null && previousKey !== null);
  }

  useEffect(() => {
    if (!isFlashing) return;
    const timer = setTimeout(() => setIsFlashing(false), FLASH_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isFlashing, changeKey]);

  return isFlashing;
}
