import { type Instant, MINUTE_MS } from '@hakobicho/domain/dates';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const POLL_INTERVAL_MS = 15_000;

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, POLL_INTERVAL_MS);
  const unsubscribe = focusManager.subscribe(onChange);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

const getCurrentMinute = (): Instant =>
  new Date(Math.floor(Date.now() / MINUTE_MS) * MINUTE_MS).toISOString();

/** Re-renders when the minute changes, so a screen left open overnight shows the new day. */
export const useCurrentMinute = (): Instant => useSyncExternalStore(subscribeToClock, getCurrentMinute);
