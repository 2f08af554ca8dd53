import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { getCategoryIcon } from '@/components/catalog-options';
import { IconTile } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useFormat } from '@/i18n/use-format';
import type { ScreenProps } from '@/navigation/routes';

import { describeCategoryUsage } from '../components/category-usage-text';
import { useCategoryUsage } from '../hooks/use-category-usage';

export function CategoriesScreen({ navigation }: ScreenProps<'Categories'>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCategoryUsage();
  return (
    <Screen
      title={t('settings.menu.Categories')}
      footer={
        <Button icon="add" label={t('settings.categories.add')} onPress={() => navigation.navigate('CategoryEditor')} />
      }
    >
      <Text color="secondary">{t('settings.categories.intro')}</Text>
      <QueryView query={query}>
        {(usages) => (
          <ListCard>
            {usages.map((usage) => (
              <ListRow
                key={usage.category.id}
                testID="category-row"
                title={usage.category.name}
                subtitle={describeCategoryUsage(usage, format)}
                leading={<IconTile name={getCategoryIcon(usage.category)} />}
                onPress={() => navigation.navigate('CategoryEditor', { categoryId: usage.category.id })}
              />
            ))}
          </ListCard>
        )}
      </QueryView>
    </Screen>
  );
}
