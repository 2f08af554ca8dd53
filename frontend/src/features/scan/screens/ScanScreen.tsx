import { SCAN_KINDS, type ScanKind } from '@roadtally/domain/scan/extraction';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/Banner';
import { EmptyState } from '@/components/EmptyState';
import { RadioGroup } from '@/components/RadioGroup';
import { Screen } from '@/components/Screen';
import { Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { PhotoSourceButtons } from '@/features/photos';
import type { ScreenProps } from '@/navigation/routes';
import { useAccount } from '@/session/account';

import { SCAN_KIND_ICONS } from '../components/draft-labels';
import { discardDraft } from '../data/scan-drafts';
import { useCreateDraft } from '../hooks/use-create-draft';

export function ScanScreen({ route, navigation }: ScreenProps<'Scan'>): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const createDraft = useCreateDraft();
  const { odometerRequest, replacedDraft } = route.params ?? {};
  const [kind, setKind] = useState<ScanKind>(odometerRequest ? 'odometer' : (replacedDraft?.kind ?? 'receipt'));
  const kindOptions = SCAN_KINDS.map((value) => ({
    value,
    label: t(`scan.kinds.${value}.name`),
    description: t(`scan.kinds.${value}.description`),
    icon: SCAN_KIND_ICONS[value],
  }));

  async function openReview(temporaryUri: string): Promise<void> {
    const lastOdometer = odometerRequest?.lastOdometer;
    const draftId = await createDraft({ kind, temporaryUri, lastOdometer, replacedId: replacedDraft?.id });
    // The user can go back while the photo is being compressed; the draft is then listed on Home.
    if (!navigation.isFocused()) return;
    if (replacedDraft === undefined) return navigation.replace('ScanReview', { draftId, odometerRequest });
    // The earlier draft is discarded only once Review no longer shows it.
    navigation.popTo('ScanReview', { draftId, odometerRequest });
    await discardDraft(account, replacedDraft.id);
  }

  return (
    <Screen title={t('scan.title')} footer={<PhotoSourceButtons isPrimary recoveryKind={kind} onPick={openReview} />}>
      {odometerRequest === undefined ? (
        <>
          <Stack gap="xs">
            <Text variant="heading" role="heading">
              {t('scan.question')}
            </Text>
            <Text color="secondary">{t('scan.privacy')}</Text>
          </Stack>
          <RadioGroup label={t('scan.question')} options={kindOptions} value={kind} onChange={setKind} />
          <Banner tone="neutral" icon="bulb-outline" message={t(`scan.kinds.${kind}.tip`)} />
        </>
      ) : (
        <Stack justify="center" fill>
          <EmptyState
            icon={SCAN_KIND_ICONS[kind]}
            title={t(`scan.kinds.${kind}.name`)}
            message={t(`scan.kinds.${kind}.tip`)}
          />
        </Stack>
      )}
    </Screen>
  );
}
