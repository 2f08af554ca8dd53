import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ProgressBar } from '@/components/ProgressBar';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { BreakdownEntry } from '@/db/totals';
import { useFormat } from '@/i18n/use-format';
import { MIN_TOUCH_SIZE } from '@/theme/metrics';

interface BreakdownCardProps {
  title: string;
  entries: (BreakdownEntry & { name: string; color?: string })[];
  onSelect: (id: string | null) => void;
}

export function BreakdownCard({ title, entries, onSelect }: BreakdownCardProps): ReactNode {
  const { formatMoney, formatPercent } = useFormat();
  if (entries.length === 0) return null;
  const totalMinor = entries.reduce((sum, entry) => sum + entry.amountMinor, 0);

  return (
    <Card gap="sm">
      <Text variant="overline" color="secondary" role="heading">
        {title}
      </Text>
      {entries.map(({ id, name, color, amountMinor }) => (
        <Touchable
          key={id}
          aria-label={`${name}, ${formatMoney(amountMinor)}`}
          onPress={() => onSelect(id)}
          style={{ minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: 6 }}
        >
          <Row gap="sm">
            <Text variant="strong" numberOfLines={2} fill>
              {name}
            </Text>
            <Text variant="caption" color="secondary">
              {formatPercent(amountMinor / totalMinor)}
            </Text>
            <Text variant="strong">{formatMoney(amountMinor)}</Text>
            <Icon name="chevron-forward" size={14} />
          </Row>
          <View aria-hidden>
            <ProgressBar label={name} fraction={amountMinor / totalMinor} tone="neutral" color={color} />
          </View>
        </Touchable>
      ))}
    </Card>
  );
}
