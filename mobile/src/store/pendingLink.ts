import { create } from 'zustand';

/** A link path that is opened after the next sign-in. */
export const usePendingLink = create<{ path: string | null }>(() => ({ path: null }));
