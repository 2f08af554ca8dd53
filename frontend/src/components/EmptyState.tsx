import type { ReactNode } from 'react';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';

import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import type { Action } from './Section';
import { Stack } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" style={{ paddingVertical: SPACING.xl, paddingHorizontal: SPACING.sm }}>
      <IconTile name={icon} tone={tone} size={56} />
      <Stack gap="xs" style={{ maxWidth: 340 }}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text color="secondary" align="center">
          {message}
        </Text>
      </Stack>
      {action && <Button variant="secondary" size="small" {...action} />}
    </Stack>
  );
}
