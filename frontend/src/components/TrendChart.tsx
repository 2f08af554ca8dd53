import { addDays } from 'date-fns/addDays';
import { isSameYear } from 'date-fns/isSameYear';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useMeasuredWidth } from '@/hooks/use-measured-width';
import { useFormat } from '@/i18n/use-format';
import { type Tone, TONES } from '@/theme/colors';
import { useColors } from '@/theme/use-theme';

import { Row, Stack } from './Stack';
import { Text } from './Text';
import { FORECAST_DASHES, PLOT_HEIGHT, TrendPlot, type TrendSeries } from './TrendPlot';

interface TrendChartProps extends TrendSeries {
  /** The chart's content in words, for screen readers. */
  description: string;
  tone: Tone;
  /** The day that runs from x = 0 to x = 1. */
  startDate: Date;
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

/** A running total against a reference line. Touching it reads out a day's total. */
export function TrendChart({ description, tone, startDate, ...series }: TrendChartProps): ReactNode {
  const { actual, forecast, reference, dayCount } = series;
  const colors = useColors();
  const { formatDate, formatMoney } = useFormat();
  const [width, measureWidth] = useMeasuredWidth();
  const [touchedX, setTouchedX] = useState(Infinity);
  const color = colors[TONES[tone].fill];

  const x = Math.min(touchedX, actual.points.at(-1)?.x ?? 1);
  const selectedPoint = { x, y: actual.points.findLast((point) => point.x <= x)?.y ?? 0 };
  const endDate = addDays(startDate, dayCount - 1);
  const axisStyle = isSameYear(startDate, endDate) ? 'dayAndMonth' : 'date';

  function selectDay({ nativeEvent }: GestureResponderEvent): void {
    setTouchedX(Math.max(1, Math.round((nativeEvent.locationX / width) * dayCount)));
  }

  return (
    <Stack gap="sm" accessible role="img" aria-label={description}>
      <Text variant="strong" testID="chart-readout">
        {formatMoney(selectedPoint.y)}
        <Text color="secondary">{` · ${formatDate(addDays(startDate, x - 1), 'weekdayAndDay')}`}</Text>
      </Text>
      <View
        // Touches must target this view, so that `locationX` is relative to it.
        style={styles.plot}
        onLayout={measureWidth}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectDay}
        onResponderMove={selectDay}
        testID="chart-plot"
      >
        {width > 0 && <TrendPlot {...series} width={width} color={color} selectedPoint={selectedPoint} />}
      </View>
      <Row justify="space-between">
        {[startDate, endDate].map((date, index) => (
          <Text key={index} variant="caption" color="secondary">
            {formatDate(date, axisStyle)}
          </Text>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        <LegendItem label={actual.label} color={color} />
        {forecast && <LegendItem label={forecast.label} color={color} dashes={FORECAST_DASHES} />}
        <LegendItem label={reference.label} color={colors.secondary} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only' },
  legend: { rowGap: 2 },
});
