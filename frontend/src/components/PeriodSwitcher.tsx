import {
  getLastDay,
  getPeriod,
  isInPeriod,
  offsetPeriod,
  type Period,
  PERIOD_KINDS,
  type PeriodKind,
} from '@roadtally/domain/time/periods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/i18n/use-format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

import { IconButton } from './IconButton';
import { SegmentedControl } from './SegmentedControl';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface PeriodSwitcherProps {
  period: Period;
  today: Date;
  onChange: (period: Period) => void;
}

export function PeriodSwitcher({ period, today, onChange }: PeriodSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const name = format.formatPeriodName(period, today);
  const dates = format.formatPeriod(period);
  // A record can be dated up to one day ahead, so tomorrow must be reachable.
  const hasNext = period.end <= getPeriod('day', today).end;

  function changeKind(kind: PeriodKind): void {
    onChange(getPeriod(kind, period.end > today ? today : getLastDay(period)));
  }

  return (
    <Stack gap="xs">
      <SegmentedControl
        label={t('periods.label')}
        options={PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`periods.${kind}.name`) }))}
        value={period.kind}
        onChange={changeKind}
      />
      <Row gap="none">
        <IconButton
          icon="chevron-back"
          color="accent"
          label={t(`periods.${period.kind}.previous`)}
          onPress={() => onChange(offsetPeriod(period, -1))}
        />
        <Touchable
          accessibilityHint={isInPeriod(today, period) ? undefined : t('periods.returnToCurrent')}
          onPress={() => onChange(getPeriod(period.kind, today))}
          style={{ flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' }}
          testID="period-name"
        >
          <Text variant="strong" align="center">
            {name}
          </Text>
          {name !== dates && (
            <Text variant="caption" color="secondary" align="center">
              {dates}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon="chevron-forward"
          color="accent"
          label={t(`periods.${period.kind}.next`)}
          isDisabled={!hasNext}
          onPress={() => onChange(offsetPeriod(period, 1))}
        />
      </Row>
    </Stack>
  );
}
