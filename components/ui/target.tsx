import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { DOUBLE_PRESS_MS } from '@/constants/limits';

const Held = createContext(false);

/** True on mounting, and again whenever `since` changes, for `ms`. */
function useJustChanged(since: unknown, ms = DOUBLE_PRESS_MS) {
  const [last, setLast] = useState({ since, settled: false });
  if (last.since !== since) setLast({ since, settled: false });
  useEffect(() => {
    const timer = setTimeout(() => setLast({ since, settled: true }), ms);
    return () => clearTimeout(timer);
  }, [since, ms]);
  return !last.settled;
}

interface HoldPressesProps {
  /** Changes when what is inside is uncovered, or comes to mean something else. */
  since: unknown;
  ms?: number;
  children: ReactNode;
}

export function HoldPresses({ since, ms, children }: HoldPressesProps) {
  const heldAbove = use(Held);
  return <Held value={useJustChanged(since, ms) || heldAbove}>{children}</Held>;
}

/**
 * Everything that can be pressed is one of these. Nothing that has just appeared takes a press,
 * since that press was meant for whatever was there before.
 */
export function Target({ disabled, ...rest }: PressableProps) {
  const held = use(Held);
  const justAppeared = useJustChanged(null);
  return <Pressable disabled={disabled || held || justAppeared} {...rest} />;
}
