import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { getCategoryOptions } from '@/components/catalog-options';
import { ChipField } from '@/components/ChipField';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/ToastHost';
import { useAction } from '@/hooks/use-action';
import { useCatalog } from '@/hooks/use-catalog';
import { useAccount } from '@/session/account';

import { type CategoryUsage, deleteCategory } from '../data/categories';
import { useCategoryUsage } from '../hooks/use-category-usage';

interface DeleteCategorySheetProps {
  usage: CategoryUsage;
  onConfirm: (replacementId: string | null) => void;
  onClose: () => void;
}

function DeleteCategorySheet({ usage, onConfirm, onClose }: DeleteCategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const options = getCategoryOptions(useCatalog()).filter((option) => option.value !== usage.category.id);
  const [replacementId, setReplacementId] = useState<string | null>(null);
  const hasExpenses = usage.expenseCount > 0;
  const message = t(hasExpenses ? 'settings.categories.deleteUsed' : 'settings.categories.deleteUnused');

  const footer = (
    <>
      <Button
        variant="danger"
        label={t(hasExpenses ? 'settings.categories.moveAndDelete' : 'common.delete')}
        isDisabled={hasExpenses && replacementId === null}
        onPress={() => onConfirm(replacementId)}
      />
      <Button variant="text" label={t('common.cancel')} onPress={onClose} />
    </>
  );

  return (
    <Sheet
      title={t('settings.categories.deleteTitle', { name: usage.category.name })}
      message={message}
      onClose={onClose}
      footer={footer}
    >
      {usage.limitCount > 0 && (
        <Banner tone="warning" message={t('settings.categories.deleteLimits', { count: usage.limitCount })} />
      )}
      {hasExpenses && (
        <ChipField
          label={t('settings.categories.replacement')}
          options={options}
          value={replacementId}
          onChange={setReplacementId}
        />
      )}
    </Sheet>
  );
}

export function DeleteCategoryButton({
  categoryId,
  onDeleted,
}: {
  categoryId: string;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const isLastCategory = useCatalog().categories.length === 1;
  const usage = useCategoryUsage().data?.find(({ category }) => category.id === categoryId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const deletion = useAction(async (replacementId: string | null) => {
    setIsSheetOpen(false);
    await store.write((writer) => deleteCategory(writer, categoryId, replacementId));
    showToast(t('settings.categories.deleted'));
    onDeleted();
  });

  function openSheet(): void {
    if (isLastCategory) showToast(t('settings.categories.lastCategory'), 'error');
    else setIsSheetOpen(true);
  }

  return (
    <>
      <IconButton
        icon="trash-outline"
        color="danger"
        label={t('settings.categories.delete')}
        isDisabled={deletion.isRunning}
        onPress={openSheet}
      />
      {isSheetOpen && usage && (
        <DeleteCategorySheet usage={usage} onConfirm={deletion.run} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
