import { useEffect, useState } from 'react';

/** Returns the result of `create`, which must be memoised, and disposes of it on unmount. `null` until mounted. */
export function useDisposable<Value extends { dispose(): void }>(create: () => Value): Value | null {
  const [value, setValue] = useState<Value | null>(null);
  useEffect(() => {
    const createdValue = create();
    setValue(createdValue);
    return () => createdValue.dispose();
  }, [create]);
  return value;
}
