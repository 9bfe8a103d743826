import type { ReactNode } from 'react';
import Svg from 'react-native-svg';
import { Box } from '../Box';
import { KeiVan } from './KeiVan';

export function Logo(): ReactNode {
  return (
    <Box
      aria-hidden
      className="self-center rounded-3xl border-2 border-accent-solid bg-white p-2.5 shadow-card"
    >
      <Svg width={56} height={56} viewBox="0 0 120 120">
        <KeiVan transform="translate(0 20)" />
      </Svg>
    </Box>
  );
}
