import { useEffect, useState } from 'react';

/**
 * The value as of the last frame drawn, and `initial` before the first. Work that waits for it cannot delay the
 * answer to a tap. React's own deferring may run before the frame.
 */
export function useDrawn<Value>(value: Value, initial = value): Value {
  const [drawn, setDrawn] = useState(initial);
  useEffect(() => {
    if (drawn === value) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const frame = requestAnimationFrame(() => (timer = setTimeout(() => setDrawn(value))));
    return () => {
      cancelAnimationFrame(frame);
      clearTimeout(timer);
    };
  }, [drawn, value]);
  return drawn;
}
