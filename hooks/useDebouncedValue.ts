import { useEffect, useState } from 'react';

/** Returns `value` once it has been unchanged for `delayMs`, and undefined before the first time. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timeoutId);
  }, [value, delayMs]);

  return debouncedValue;
}
