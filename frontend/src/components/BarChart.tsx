import type { ReactNode } from 'react';
import { View } from 'react-native';
import { BarChart as GiftedBarChart } from 'react-native-gifted-charts';

import { useMeasuredWidth } from '@/hooks/use-measured-width';
import type { ColorName } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { createStyles, useColors } from '@/theme/use-theme';

import { Text } from './Text';

const PLOT_HEIGHT = 120;
const MAX_BAR_WIDTH = 30;
const LABEL_WIDTH = 56;
// The library reserves this much above the plot.
const TOP_MARGIN = 10;

interface Bar {
  value: number;
  color: ColorName;
  /** The axis label; omit it to thin out a dense axis. */
  label?: string;
}

interface BarChartProps {
  bars: Bar[];
  /** The chart's content in words, for screen readers. */
  description: string;
  onPressBar?: (index: number) => void;
}

export function BarChart({ bars, description, onPressBar }: BarChartProps): ReactNode {
  const colors = useColors();
  const styles = useStyles();
  const [width, measureWidth] = useMeasuredWidth();
  const slotWidth = width / bars.length;
  const barWidth = Math.min(slotWidth * 0.66, MAX_BAR_WIDTH);
  const values = bars.map((bar) => bar.value);
  const lowest = Math.min(0, ...values);
  // The library needs a positive section even when every bar is negative.
  const highest = Math.max(1, -lowest / 10, ...values);
  const positiveHeight = (PLOT_HEIGHT * highest) / (highest - lowest);
  const negativeSection = lowest < 0 && {
    noOfSectionsBelowXAxis: 1,
    mostNegativeValue: lowest,
    negativeStepValue: -lowest,
    negativeStepHeight: PLOT_HEIGHT - positiveHeight,
  };

  return (
    <View accessible role="img" aria-label={description} onLayout={measureWidth}>
      <View aria-hidden style={styles.plot}>
        {width > 0 && (
          <GiftedBarChart
            data={bars.map((bar, index) => ({
              value: bar.value,
              frontColor: colors[bar.color],
              onPress: () => onPressBar?.(index),
            }))}
            width={width}
            height={positiveHeight}
            maxValue={highest}
            noOfSections={1}
            {...negativeSection}
            barWidth={barWidth}
            spacing={slotWidth - barWidth}
            initialSpacing={(slotWidth - barWidth) / 2}
            endSpacing={0}
            barBorderTopLeftRadius={barWidth / 5}
            barBorderTopRightRadius={barWidth / 5}
            xAxisColor={colors.inputBorder}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            yAxisExtraHeight={TOP_MARGIN}
            hideYAxisText
            hideRules
            disableScroll
          />
        )}
      </View>
      <View aria-hidden style={styles.axis}>
        {bars.map(
          (bar, index) =>
            bar.label !== undefined && (
              <Text
                key={index}
                variant="caption"
                color="secondary"
                align="center"
                allowFontScaling={false}
                style={[styles.label, { left: `${((index + 0.5) * 100) / bars.length}%` }]}
              >
                {bar.label}
              </Text>
            ),
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(() => ({
  plot: { height: PLOT_HEIGHT + TOP_MARGIN + SPACING.sm, overflow: 'hidden' },
  axis: { height: 16 },
  label: { position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2 },
}));
