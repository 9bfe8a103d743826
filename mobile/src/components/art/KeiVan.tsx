import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

/** A kei van in a 120 × 80 box, facing right. Its colours are the same in both themes. */
export function KeiVan({ transform }: { transform: string }): ReactNode {
  return (
    <G transform={transform}>
      <Path
        d="M12 2h70c6 0 10 3 13 8l13 24 5 3c3 2 4 5 4 8v17c0 4-2 6-6 6H9c-4 0-6-2-6-6V11c0-6 3-9 9-9z"
        fill="#635BFF"
      />
      <Path d="M3 55h114v7c0 4-2 6-6 6H9c-4 0-6-2-6-6z" fill="#4A3FD8" />
      <Path d="M73 10h9c3 0 5 1 6 4l11 20H73c-2 0-3-1-3-3V13c0-2 1-3 3-3z" fill="#E6E2FF" />
      <Path d="M64 8v47" stroke="#4A3FD8" strokeWidth={1.5} />
      <Rect x={70} y={39} width={9} height={2.5} rx={1.2} fill="#E6E2FF" />
      <Rect x={108} y={41} width={9} height={6} rx={3} fill="#FDE68A" />
      <Rect x={3} y={40} width={3.5} height={11} rx={1.5} fill="#FDA4AF" />
      <Rect x={22} y={12} width={26} height={32} rx={4} fill="#FFFFFF" />
      <Path
        d="M28 20h14M28 26h9M29 34l4 4 8-8"
        stroke="#635BFF"
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
      {[27, 93].map((x) => (
        <G key={x}>
          <Circle cx={x} cy={67} r={12} fill="#1E1B4B" />
          <Circle cx={x} cy={67} r={5} fill="#E6E2FF" />
        </G>
      ))}
    </G>
  );
}
