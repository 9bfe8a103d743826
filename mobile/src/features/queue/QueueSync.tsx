import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../store/session';
import { offlineQueue, syncQueue } from './queue';

const RETRY_INTERVAL_MS = 10_000;

/** Syncs now and after each change, reconnection, return to the foreground and interval. Returns `stop`. */
function startSyncLoop(): () => void {
  let isSyncing = false;

  async function trySync(): Promise<void> {
    if (isSyncing) return;
    isSyncing = true;
    // A failure leaves the items queued for the next attempt.
    await (onlineManager.isOnline() ? syncQueue() : offlineQueue.loadItems()).catch(() => undefined);
    isSyncing = false;
  }

  void trySync();
  const timer = setInterval(trySync, RETRY_INTERVAL_MS);
  const subscriptions = [
    offlineQueue.store.subscribe(trySync),
    onlineManager.subscribe(trySync),
    focusManager.subscribe(trySync),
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
