import { MAX_NAME_LENGTH } from '@roadtally/domain/records/fields';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { addPlatform } from '@/db/platforms';
import { useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';

/** Offers to add the platform that a statement names. Review then matches it like any other. */
export function NewPlatformBanner({ name }: { name: string }): ReactNode {
  const { t } = useTranslation();
  const { store } = useAccount();
  const addition = useAction(() => store.write((writer) => addPlatform(writer, name.slice(0, MAX_NAME_LENGTH))));
  return (
    <Banner
      message={t('scan.review.newPlatform', { name })}
      actions={[{ label: t('scan.review.addPlatform', { name }), onPress: addition.run }]}
    />
  );
}
