import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { tCommon } from '../i18n/messages/common';
import { useTheme } from '../theme/useTheme';
import { Box } from './Box';

export function Spinner(): ReactNode {
  const { colors } = useTheme();
  return <ActivityIndicator color={colors.accent} aria-label={tCommon('loading')} />;
}

export function Skeleton(): ReactNode {
  return (
    <Box className="gap-3">
      <Box className="h-24 justify-center rounded-2xl bg-quiet">
        <Spinner />
      </Box>
      <Box className="h-24 rounded-2xl bg-quiet opacity-70" />
      <Box className="h-24 rounded-2xl bg-quiet opacity-40" />
    </Box>
  );
}
