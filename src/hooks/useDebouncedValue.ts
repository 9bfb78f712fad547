import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

export function useDebouncedValue(value: string, delayMs: number): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  const updateValue = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);
  useEffect(() => {
    updateValue(value);
    return () => updateValue.cancel();
  }, [value, updateValue]);
  return debouncedValue;
}
