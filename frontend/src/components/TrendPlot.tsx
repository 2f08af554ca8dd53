import type { ReactNode } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { useColors } from '@/theme/use-theme';

export const PLOT_HEIGHT = 150;
export const FORECAST_DASHES = '1 6';
// Leaves room for the selected point's marker at the edges.
const INSET = 7;
const LINE_STYLE = { fill: 'none', strokeWidth: 2.5, strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

/** `x` is in days from 0 to `dayCount`, and `y` is in minor units. */
interface Point {
  x: number;
  y: number;
}

export interface TrendSeries {
  actual: { label: string; points: Point[] };
  /** A dotted continuation of `actual`. */
  forecast?: { label: string; points: Point[] };
  /** A horizontal line, such as a limit or a target. */
  reference: { label: string; y: number };
  dayCount: number;
}

type TrendPlotProps = TrendSeries & { width: number; color: string; selectedPoint: Point };

/** Drawn in SVG because the points are unevenly spaced. */
export function TrendPlot({
  actual,
  forecast,
  reference,
  dayCount,
  width,
  color,
  selectedPoint,
}: TrendPlotProps): ReactNode {
  const colors = useColors();
  const values = [0, reference.y, ...[...actual.points, ...(forecast?.points ?? [])].map(({ y }) => y)];
  const [minY, maxY] = [Math.min(...values), Math.max(...values)];
  const areaPoints = [{ x: 0, y: 0 }, ...actual.points, { x: actual.points.at(-1)?.x ?? 0, y: 0 }];

  const scaleX = (x: number): number => INSET + (x / dayCount) * (width - 2 * INSET);
  const scaleY = (y: number): number => INSET + ((maxY - y) / (maxY - minY)) * (PLOT_HEIGHT - 2 * INSET);
  const formatPoints = (points: Point[]): string => points.map(({ x, y }) => `${scaleX(x)},${scaleY(y)}`).join(' ');

  function renderRule(y: number, ruleColor: string): ReactNode {
    return <Line x1={0} x2={width} y1={scaleY(y)} y2={scaleY(y)} stroke={ruleColor} strokeWidth={1.5} />;
  }

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      {renderRule(0, colors.border)}
      {renderRule(reference.y, colors.secondary)}
      <Polygon points={formatPoints(areaPoints)} fill={color} fillOpacity={0.14} />
      {forecast && (
        <Polyline
          {...LINE_STYLE}
          stroke={color}
          points={formatPoints(forecast.points)}
          strokeDasharray={FORECAST_DASHES}
        />
      )}
      <Polyline {...LINE_STYLE} stroke={color} points={formatPoints(actual.points)} />
      <Circle
        cx={scaleX(selectedPoint.x)}
        cy={scaleY(selectedPoint.y)}
        r={5.5}
        fill={color}
        stroke={colors.card}
        strokeWidth={2}
      />
    </Svg>
  );
}
