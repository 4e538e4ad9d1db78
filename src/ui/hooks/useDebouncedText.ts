import { useEffect, useState } from 'react';

const DEBOUNCE_DELAY_MS = 300;

/** Follows `text` once it has not changed for 300 ms. */
export function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}
