import { useEffect, useEffectEvent, useState } from 'react';

/** Returns `value` once it has been unchanged, as JSON, for `delayMs`; undefined until then. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  const publishValue = useEffectEvent(() => setDebouncedValue(value));
  const valueKey = JSON.stringify(value);

  useEffect(() => {
    const timeoutId = setTimeout(() => publishValue(), delayMs);
    return () => clearTimeout(timeoutId);
  }, [valueKey, delayMs]);

  return JSON.stringify(debouncedValue) === valueKey ? debouncedValue : undefined;
}
