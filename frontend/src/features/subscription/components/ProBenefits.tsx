import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/Card';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';

const BENEFITS = [
  { name: 'distance', icon: 'navigate-outline' },
  { name: 'background', icon: 'lock-closed-outline' },
  { name: 'route', icon: 'map-outline' },
] as const;

export function ProBenefits(): ReactNode {
  const { t } = useTranslation();
  return (
    <ListCard>
      {BENEFITS.map(({ name, icon }) => (
        <ListRow
          key={name}
          leading={<IconTile name={icon} />}
          title={t(`subscription.benefits.${name}.title`)}
          subtitle={t(`subscription.benefits.${name}.message`)}
          lineCount={4}
        />
      ))}
    </ListCard>
  );
}
