import type { ReactNode } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

/** A receipt inside a viewfinder. */
export function ReceiptArt(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg width={176} height={208} viewBox="0 0 176 208" aria-hidden>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d="M4 36V18Q4 4 18 4h18M140 4h18q14 0 14 14v18M172 172v18q0 14-14 14h-18M36 204H18q-14 0-14-14v-18"
          stroke={colors.accent}
          strokeWidth={5}
        />
        <Path
          d="M38 24h100v160l-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7-10-7-10 7z"
          fill={colors.card}
          stroke={colors['line-strong']}
          strokeWidth={2}
        />
        <Path
          d="M54 72h44M54 94h34m20 0h14M54 110h26m28 0h14M54 126h38m16 0h14"
          stroke={colors['line-strong']}
          strokeWidth={5}
        />
        <Path d="M68 47h40M55 152h16m26 0h24" stroke={colors.accent} strokeWidth={8} />
      </G>
    </Svg>
  );
}
