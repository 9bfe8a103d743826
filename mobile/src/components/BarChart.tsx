import { type ReactNode, useState } from 'react';
import Svg, { G, Line, Rect, Text as SvgText } from 'react-native-svg';
import type { ColorName } from '../theme/colors';
import { FONT_FAMILIES } from '../theme/fonts';
import { useTheme } from '../theme/useTheme';
import { Box, Row } from './Box';
import { calculateTicks, formatTick } from './chartScale';
import { Text } from './Text';

const HEIGHT = 180;
const MARGIN = { top: 10, bottom: 24, left: 46 };
const MIN_LABEL_WIDTH = 32;

interface Props {
  labels: string[];
  /** Each series has one value per label. */
  series: { name: string; color: ColorName; values: number[] }[];
  /** Formats values for screen readers. */
  formatValue: (value: number) => string;
}

export function BarChart({ labels, series, formatValue }: Props): ReactNode {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const ticks = calculateTicks(series.flatMap(({ values }) => values));
  const [minimum, maximum] = [Math.min(...ticks), Math.max(...ticks)];
  const groupWidth = (width - MARGIN.left) / labels.length;
  const barWidth = Math.min(18, (groupWidth * 0.7) / series.length);
  const labelStep = Math.ceil(MIN_LABEL_WIDTH / groupWidth);
  const textProps = { fill: colors.muted, fontSize: 11, fontFamily: FONT_FAMILIES.medium };

  function getY(value: number): number {
    return MARGIN.top + ((maximum - value) / (maximum - minimum)) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  }

  function describeGroup(label: string, index: number): string {
    return [label, ...series.map(({ name, values }) => `${name} ${formatValue(values[index] ?? 0)}`)].join(
      ' ',
    );
  }

  function renderGroup(label: string, index: number): ReactNode {
    const centerX = MARGIN.left + groupWidth * (index + 0.5);
    return (
      <G key={index}>
        {series.map(({ name, color, values }, seriesIndex) => {
          const y = getY(values[index] ?? 0);
          const x = centerX + (seriesIndex - series.length / 2) * barWidth;
          return (
            <Rect
              key={name}
              x={x}
              y={Math.min(y, getY(0))}
              width={barWidth * 0.88}
              height={Math.abs(y - getY(0))}
              rx={3}
              fill={colors[color]}
            />
          );
        })}
        {index % labelStep === 0 && (
          <SvgText x={centerX} y={HEIGHT - 6} textAnchor="middle" {...textProps}>
            {label}
          </SvgText>
        )}
      </G>
    );
  }

  return (
    <Box accessible role="img" aria-label={labels.map(describeGroup).join('. ')} className="gap-2">
      <Box style={{ height: HEIGHT }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > MARGIN.left && (
          <Svg width={width} height={HEIGHT}>
            {ticks.map((tick) => (
              <G key={tick}>
                <Line x1={MARGIN.left} x2={width} y1={getY(tick)} y2={getY(tick)} stroke={colors.line} />
                <SvgText x={MARGIN.left - 6} y={getY(tick) + 4} textAnchor="end" {...textProps}>
                  {formatTick(tick)}
                </SvgText>
              </G>
            ))}
            {labels.map(renderGroup)}
          </Svg>
        )}
      </Box>
      <Row className="flex-wrap justify-center gap-4">
        {series.map(({ name, color }) => (
          <Row key={name} className="gap-1.5">
            <Box className={`h-2.5 w-2.5 rounded-full bg-${color}`} />
            <Text className="text-xs text-muted">{name}</Text>
          </Row>
        ))}
      </Row>
    </Box>
  );
}
