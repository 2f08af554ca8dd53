import type { ReactNode } from 'react';

import { type Tone, TONES } from '@/theme/colors';
import { RADII, SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/use-theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Section';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const DEFAULT_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle-outline',
  neutral: 'information-circle-outline',
  positive: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface BannerProps {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  actions?: Action[];
  testID?: string;
}

export function Banner({ message, title, tone = 'accent', icon, actions = [], testID }: BannerProps): ReactNode {
  const { text, tint } = TONES[tone];
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      align="flex-start"
      gap="sm"
      testID={testID}
      style={{ backgroundColor: useColors()[tint], borderRadius: RADII.button, padding: SPACING.md }}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={text} />
      <Stack gap="xs" fill>
        {!!title && (
          <Text variant="strong" color={tone === 'neutral' ? 'text' : text}>
            {title}
          </Text>
        )}
        <Text>{message}</Text>
        {actions.length > 0 && (
          <Row gap="sm" wrap style={{ marginTop: SPACING.xs }}>
            {actions.map((action) => (
              <Button key={action.label} variant="secondary" size="small" {...action} />
            ))}
          </Row>
        )}
      </Stack>
    </Row>
  );
}
