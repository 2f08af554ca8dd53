import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { type Tone, TONES } from '@/theme/colors';
import { useColors } from '@/theme/use-theme';

import { Row, Stack } from './Stack';
import { Text } from './Text';

const PLOT_HEIGHT = 150;
// Leaves room for the end marker at the edges.
const INSET = 7;
const FORECAST_DASHES = '1 6';

export interface ChartPoint {
  x: number;
  y: number;
}

interface Series {
  label: string;
  points: ChartPoint[];
}

interface TrendChartProps {
  /** The chart's content in words, for screen readers. */
  description: string;
  tone: Tone;
  actual: Series;
  /** A dotted continuation of `actual`. */
  forecast?: Series;
  /** A horizontal line, such as a limit or a target. */
  reference: { label: string; y: number };
  /** The x axis runs from 0 to `maxX`. */
  maxX: number;
  startLabel: string;
  endLabel: string;
}

function LegendItem({ label, color, dashes }: { label: string; color: string; dashes?: string }): ReactNode {
  return (
    <Row gap="xs">
      <Svg width={20} height={4}>
        <Line
          x1={2}
          x2={18}
          y1={2}
          y2={2}
          stroke={color}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray={dashes}
        />
      </Svg>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

/** A running total against a reference line. Drawn in SVG because its points are unevenly spaced. */
export function TrendChart({ actual, forecast, reference, maxX, ...props }: TrendChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const color = colors[TONES[props.tone].fill];
  const values = [0, reference.y, ...[...actual.points, ...(forecast?.points ?? [])].map(({ y }) => y)];
  const [minY, maxY] = [Math.min(...values), Math.max(...values)];

  const scaleX = (x: number): number => INSET + (x / maxX) * (width - 2 * INSET);
  const scaleY = (y: number): number => INSET + ((maxY - y) / (maxY - minY)) * (PLOT_HEIGHT - 2 * INSET);
  const formatPoints = (points: ChartPoint[]): string =>
    points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');
  const last = actual.points.at(-1) ?? { x: 0, y: 0 };
  const stroke = {
    fill: 'none',
    stroke: color,
    strokeWidth: 2.5,
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;

  function renderRule(y: number, ruleColor: string): ReactNode {
    return <Line x1={0} x2={width} y1={scaleY(y)} y2={scaleY(y)} stroke={ruleColor} strokeWidth={1.5} />;
  }

  return (
    <Stack gap="sm" accessible role="img" aria-label={props.description}>
      <View
        style={{ height: PLOT_HEIGHT }}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Svg width={width} height={PLOT_HEIGHT}>
            {renderRule(0, colors.border)}
            {renderRule(reference.y, colors.secondary)}
            <Polygon
              points={formatPoints([{ x: 0, y: 0 }, ...actual.points, { x: last.x, y: 0 }])}
              fill={color}
              fillOpacity={0.14}
            />
            {forecast && (
              <Polyline {...stroke} points={formatPoints(forecast.points)} strokeDasharray={FORECAST_DASHES} />
            )}
            <Polyline {...stroke} points={formatPoints(actual.points)} />
            <Circle cx={scaleX(last.x)} cy={scaleY(last.y)} r={5.5} fill={color} stroke={colors.card} strokeWidth={2} />
          </Svg>
        )}
      </View>
      <Row justify="space-between">
        <Text variant="caption" color="secondary">
          {props.startLabel}
        </Text>
        <Text variant="caption" color="secondary">
          {props.endLabel}
        </Text>
      </Row>
      <Row wrap style={{ rowGap: 2 }}>
        <LegendItem label={actual.label} color={color} />
        {forecast && <LegendItem label={forecast.label} color={color} dashes={FORECAST_DASHES} />}
        <LegendItem label={reference.label} color={colors.secondary} />
      </Row>
    </Stack>
  );
}
