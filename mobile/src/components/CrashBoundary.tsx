import type { PropsWithChildren, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { tCommon } from '../i18n/messages/common';
import { Box } from './Box';
import { EmptyState } from './EmptyState';

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactNode {
  const action = { label: tCommon('retry'), onPress: resetErrorBoundary };
  return (
    <Box className="flex-1 justify-center bg-page p-4">
      <EmptyState
        icon="construct-outline"
        tone="danger"
        title={tCommon('crashTitle')}
        hint={tCommon('crashHint')}
        action={action}
      />
    </Box>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  return <ErrorBoundary FallbackComponent={CrashFallback}>{children}</ErrorBoundary>;
}
