import type { ReactNode } from 'react';

import { useFormat } from '@/i18n/use-format';
import { type Tone, TONES } from '@/theme/colors';

import { Badge } from './Badge';
import { Card } from './Card';
import { Figure } from './Figure';
import { type IconName, IconTile } from './Icon';
import { ProgressBar } from './ProgressBar';
import { Row, Stack } from './Stack';
import { Text } from './Text';

// With less room than this for the title, the badge wraps to its own line.
const MIN_TITLE_WIDTH = 100;

interface ProgressCardProps {
  icon: IconName;
  title: string;
  subtitle: string;
  /** The state in words. */
  stateLabel: string;
  tone: Tone;
  amount: string;
  amountCaption: string;
  percent: number;
  markerPercent?: number;
  barLabel: string;
  /** Without it, the card heads a detail screen with its whole title and a larger amount. */
  onPress?: () => void;
  testID: string;
  children?: ReactNode;
}

/** An amount measured against a limit or a target. */
export function ProgressCard({ tone, percent, markerPercent, onPress, ...props }: ProgressCardProps): ReactNode {
  const { formatPercent } = useFormat();
  return (
    <Card onPress={onPress} testID={props.testID}>
      <Row gap="sm" wrap>
        <IconTile name={props.icon} tone={tone} />
        <Stack gap="none" fill style={{ minWidth: MIN_TITLE_WIDTH }}>
          <Text variant="strong" numberOfLines={onPress ? 2 : undefined}>
            {props.title}
          </Text>
          <Text variant="caption" color="secondary">
            {props.subtitle}
          </Text>
        </Stack>
        <Badge label={props.stateLabel} tone={tone} />
      </Row>
      <Row align="flex-end">
        <Stack gap="none" fill>
          <Figure variant={onPress ? 'title' : 'hero'}>{props.amount}</Figure>
          <Text variant="label" color="secondary">
            {props.amountCaption}
          </Text>
        </Stack>
        <Text variant="figure" color={TONES[tone].text}>
          {formatPercent(percent / 100)}
        </Text>
      </Row>
      <ProgressBar
        label={props.barLabel}
        fraction={percent / 100}
        tone={tone}
        markerFraction={markerPercent === undefined ? undefined : markerPercent / 100}
      />
      {props.children}
    </Card>
  );
}
