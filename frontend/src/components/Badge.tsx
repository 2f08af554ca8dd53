import type { ReactNode } from 'react';

import { type Tone, TONES } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

export function Badge({ label, tone = 'accent', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const { text, tint } = TONES[tone];
  return (
    <Row
      gap="xs"
      style={{
        backgroundColor: useColors()[tint],
        borderRadius: RADII.round,
        paddingHorizontal: 10,
        paddingVertical: SPACING.xs,
      }}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="label" color={text}>
        {label}
      </Text>
    </Row>
  );
}
