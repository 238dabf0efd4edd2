import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

/** A covered screen keeps the value that it last showed, and so redraws nothing. */
export function useHeldWhileHidden<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const lastShown = useRef(value);
  useEffect(() => {
    if (isFocused) {
      lastShown.current = value;
    }
  });
  return isFocused ? value : lastShown.current;
}
