import { CATEGORY_KINDS } from '@roadtally/domain/records/ledger';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { CATEGORY_KIND_ICONS } from '@/components/catalog-options';
import { ChipField } from '@/components/ChipField';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorForm, useRecordId } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { DeleteCategoryButton } from '../components/DeleteCategoryButton';
import { createUniqueNameSchema } from '../data/unique-name-schema';

export function CategoryEditorScreen({ route: { params } }: ScreenProps<'CategoryEditor'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { categories, categoriesById } = useCatalog();
  const category = params && categoriesById[params.categoryId];
  const id = useRecordId(category?.id);

  const { control, close, ...submission } = useEditorForm({
    schema: z.object({ name: createUniqueNameSchema(categories, category?.name), kind: z.enum(CATEGORY_KINDS) }),
    defaultValues: { name: category?.name ?? '', kind: category?.kind ?? 'other' },
    onSubmit: async (fields, closeEditor) => {
      await store.write((writer) => writer.save('category', id, fields));
      showToast(t('settings.categories.saved', { name: fields.name }));
      closeEditor();
    },
  });
  const kindOptions = CATEGORY_KINDS.map((kind) => ({
    value: kind,
    label: t(`defaultCategories.${kind}`),
    icon: CATEGORY_KIND_ICONS[kind],
  }));

  return (
    <EditorScreen
      title={t(category ? 'settings.categories.edit' : 'settings.categories.add')}
      headerActions={category && <DeleteCategoryButton categoryId={id} onDeleted={close} />}
      submission={submission}
    >
      <FormField control={control} name="name">
        {(field) => <TextField {...field} label={t('settings.name')} autoFocus={!category} />}
      </FormField>
      <FormField control={control} name="kind">
        {(field) => (
          <ChipField
            {...field}
            label={t('settings.categories.kind')}
            hint={t('settings.categories.kindHint')}
            options={kindOptions}
          />
        )}
      </FormField>
    </EditorScreen>
  );
}
