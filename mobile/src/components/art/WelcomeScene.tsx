import type { ReactNode } from 'react';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';
import { Box } from '../Box';
import { KeiVan } from './KeiVan';

export function WelcomeScene({ height }: { height: number }): ReactNode {
  const { colors } = useTheme();
  const accent = colors['accent-solid'];
  return (
    <Box aria-hidden className="overflow-hidden rounded-b-3xl bg-accent-wash" style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 390 250" preserveAspectRatio="xMidYMax slice">
        <Circle cx={316} cy={84} r={26} fill="#FDE68A" opacity={0.85} />
        <Path d="M-40 205C30 175 70 125 92 82h34c24 45 66 95 140 123z" fill={accent} opacity={0.16} />
        <Path d="M92 82h34l17 29-15-7-9 12-11-12-12 11-7-11-14 7z" fill={colors.white} opacity={0.85} />
        <Path
          d="M0 205v-34l20-14 20 14v-9h28v43h176v-52h22v-20h26v40h12v-50h30v56l22-16 22 16v-30h12v56z"
          fill={accent}
          opacity={0.22}
        />
        <Path
          d="M176 70h52M196 84h50M24 96h26"
          stroke={colors.white}
          strokeWidth={9}
          strokeLinecap="round"
          opacity={0.55}
        />
        <Rect y={205} width={390} height={45} fill={accent} opacity={0.32} />
        <Path d="M0 237h390" stroke={colors.white} strokeWidth={3} strokeDasharray="22 18" opacity={0.7} />
        <Ellipse cx={196} cy={224} rx={84} ry={5} fill="#1E1B4B" opacity={0.22} />
        <Path
          d="M78 160h26M66 175h38M86 190h18"
          stroke={accent}
          strokeWidth={4}
          strokeLinecap="round"
          opacity={0.55}
        />
        <KeiVan transform="translate(114 116) scale(1.36)" />
      </Svg>
    </Box>
  );
}
