import type { ReactNode } from 'react';

import { SPACING } from '@/theme/metrics';

import { Button } from './Button';
import { Row, Stack } from './Stack';
import { Text } from './Text';

export interface Action {
  label: string;
  onPress: () => void;
}

export function Section({
  title,
  action,
  children,
}: {
  title: string;
  action?: Action;
  children: ReactNode;
}): ReactNode {
  return (
    <Stack gap={action ? 'none' : 'sm'}>
      <Row style={!action && { paddingTop: SPACING.sm }}>
        <Text variant="overline" color="secondary" role="heading" fill>
          {title}
        </Text>
        {action && <Button variant="text" size="small" {...action} />}
      </Row>
      <Stack>{children}</Stack>
    </Stack>
  );
}
