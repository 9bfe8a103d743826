import { create } from 'zustand';

export const useUnsavedFormCount = create<number>(() => 0);

export const hasUnsavedForm = (): boolean => useUnsavedFormCount.getState() > 0;
