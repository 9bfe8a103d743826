import type { PropsWithChildren, ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { useLanguage } from '../i18n/defineMessages';

/** Confines a render error to one screen, and remounts the screen when the language changes. */
export function ScreenLayout({ children }: PropsWithChildren): ReactNode {
  return <CrashBoundary key={useLanguage()}>{children}</CrashBoundary>;
}
