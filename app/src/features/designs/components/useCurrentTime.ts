import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import { MINUTE_MS } from '../formatUpdatedAt';

/** The time, to within a minute while the screen is focused. */
export function useCurrentTime(): number {
  const [currentTime, setCurrentTime] = useState(Date.now);
  useFocusEffect(
    useCallback(() => {
      setCurrentTime(Date.now());
      const timer = setInterval(() => setCurrentTime(Date.now()), MINUTE_MS);
      return () => clearInterval(timer);
    }, []),
  );
  return currentTime;
}
