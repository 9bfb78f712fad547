import debounce from 'lodash/debounce';
import { useEffect, useMemo, useState } from 'react';

export function useDebouncedValue<Value>(
  value: Value,
  delayMs: number,
  initialValue = value,
): Value {
  const [debouncedValue, setDebouncedValue] = useState(initialValue);
  const updateValue = useMemo(() => debounce(setDebouncedValue, delayMs), [delayMs]);
  useEffect(() => {
    updateValue(value);
    return () => updateValue.cancel();
  }, [value, updateValue]);
  return debouncedValue;
}
