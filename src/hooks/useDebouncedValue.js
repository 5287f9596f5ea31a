import { useEffect, useState } from 'react';

export const useDebouncedValue = (value, delayMs) => {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    if (value === debouncedValue) {
      return undefined;
    }
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, debouncedValue, delayMs]);
  return debouncedValue;
};
