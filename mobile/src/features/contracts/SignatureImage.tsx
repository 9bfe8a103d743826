import { SIGNATURE_BOX, SIGNATURE_VIEW_BOX } from '@hakobicho/domain/documents/signature';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { Box, type BoxProps } from '../../components/Box';
import { useTheme } from '../../theme/useTheme';

type Props = BoxProps & { path: string; label: string };

export function SignatureImage({ path, label, className, children, ...props }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Box
      accessible
      role="img"
      aria-label={label}
      className={['overflow-hidden rounded-xl bg-quiet', className]}
      {...props}
      style={{ aspectRatio: SIGNATURE_BOX.width / SIGNATURE_BOX.height }}
    >
      {children}
      <Svg width="100%" height="100%" viewBox={SIGNATURE_VIEW_BOX} style={{ pointerEvents: 'none' }}>
        <Path
          d={path}
          fill="none"
          stroke={colors.primary}
          strokeWidth={SIGNATURE_BOX.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Box>
  );
}
