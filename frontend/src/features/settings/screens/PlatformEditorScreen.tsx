import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { ListCard } from '@/components/Card';
import { ChipField } from '@/components/ChipField';
import { SwitchRow } from '@/components/SwitchRow';
import { Text } from '@/components/Text';
import { TextField } from '@/components/TextField';
import { showToast } from '@/components/ToastHost';
import { addPlatform } from '@/db/platforms';
import { EditorScreen } from '@/forms/EditorScreen';
import { FormField } from '@/forms/FormField';
import { useEditorForm } from '@/forms/use-editor-form';
import { useCatalog } from '@/hooks/use-catalog';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';
import { getNextPlatformColor, PLATFORM_COLORS } from '@/theme/colors';

import { createUniqueNameSchema } from '../data/unique-name-schema';

const COLOR_NAMES = Object.keys(PLATFORM_COLORS) as (keyof typeof PLATFORM_COLORS)[];

export function PlatformEditorScreen({ route: { params } }: ScreenProps<'PlatformEditor'>): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const { platforms, platformsById } = useCatalog();
  const platform = params && platformsById[params.platformId];
  const activePlatforms = platforms.filter(({ archived }) => !archived);
  const isLastActive = platform?.archived === false && activePlatforms.length === 1;

  const { control, ...submission } = useEditorForm({
    schema: z.object({
      // Adding the name of an archived platform restores that platform.
      name: createUniqueNameSchema(platform ? platforms : activePlatforms, platform?.name),
      color: z.string(),
      archived: z.boolean(),
    }),
    defaultValues: {
      name: platform?.name ?? '',
      color: platform?.color ?? getNextPlatformColor(platforms.length),
      archived: platform?.archived ?? false,
    },
    onSubmit: async (fields, close) => {
      const { name } = await store.write((writer) =>
        platform ? writer.update('platform', platform.id, fields) : addPlatform(writer, fields.name, fields.color),
      );
      showToast(t('settings.platforms.saved', { name }));
      close();
    },
  });
  const colorOptions = COLOR_NAMES.map((name) => ({
    value: PLATFORM_COLORS[name],
    label: t(`settings.platforms.colors.${name}`),
    dotColor: PLATFORM_COLORS[name],
  }));

  return (
    <EditorScreen title={t(platform ? 'settings.platforms.edit' : 'settings.platforms.add')} submission={submission}>
      <FormField control={control} name="name">
        {(field) => (
          <TextField
            {...field}
            label={t('settings.name')}
            autoCapitalize="words"
            autoCorrect={false}
            autoFocus={!platform}
          />
        )}
      </FormField>
      <FormField control={control} name="color">
        {(field) => <ChipField {...field} label={t('settings.platforms.color')} options={colorOptions} />}
      </FormField>
      {isLastActive && <Text color="secondary">{t('settings.platforms.lastActive')}</Text>}
      {platform && !isLastActive && (
        <ListCard>
          <FormField control={control} name="archived">
            {(field) => (
              <SwitchRow
                {...field}
                title={t('settings.platforms.archived')}
                subtitle={t('settings.platforms.archivedHint')}
              />
            )}
          </FormField>
        </ListCard>
      )}
    </EditorScreen>
  );
}
