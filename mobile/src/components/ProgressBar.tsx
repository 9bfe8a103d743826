import type { ReactNode } from 'react';
import { Box } from './Box';

/** `fraction` is between 0 and 1. `label` is the accessible name. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const percent = Math.round(fraction * 100);
  return (
    <Box
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 overflow-hidden rounded-full bg-line"
    >
      <Box className="h-full rounded-full bg-accent-solid" style={{ width: `${percent}%` }} />
    </Box>
  );
}
