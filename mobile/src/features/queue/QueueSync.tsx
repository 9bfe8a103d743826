import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../store/session';
import { offlineQueue, syncQueue } from './queue';

const RETRY_INTERVAL_MS = 10_000;

/** Syncs now and after each change, reconnection, return to the foreground and interval. Returns `stop`. */
function startSyncLoop(): () => void {
  let isSyncing = false;

  async function attemptSync(): Promise<void> {
    if (isSyncing) return;
    isSyncing = true;
    // A failure leaves the items queued for the next attempt.
    await (onlineManager.isOnline() ? syncQueue() : offlineQueue.loadItems()).catch(() => undefined);
    isSyncing = false;
  }

  void attemptSync();
  const timer = setInterval(attemptSync, RETRY_INTERVAL_MS);
  const subscriptions = [
    offlineQueue.store.subscribe(attemptSync),
    onlineManager.subscribe(attemptSync),
    focusManager.subscribe(attemptSync),
  ];
  return () => {
    clearInterval(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}

export function QueueSync(): null {
  const token = useSession((session) => session.token);
  // A new token restarts the loop, so items held back by a 401 are sent right after sign-in.
  useEffect(() => (token ? startSyncLoop() : undefined), [token]);
  return null;
}
