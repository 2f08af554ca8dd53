import type { ScanKind } from '@roadtally/domain/scan/extraction';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useDevice } from '@/device/device';
import type { PhotoResult, PhotoSource } from '@/device/photos';
import { useAction } from '@/hooks/use-action';
import { useAccount } from '@/session/account';
import { useLayout } from '@/theme/use-theme';

import { pendingPhotoKind } from '../data/pending-photo-kind';

interface PhotoSourceButtonsProps {
  /** The receiver owns the temporary file and must remove it. */
  onPick: (temporaryUri: string) => void | Promise<void>;
  /** The kind of scan that the photo becomes when Android closes the app while the camera is open. */
  recoveryKind?: ScanKind;
  /** Makes the camera the screen's primary action. */
  isPrimary?: boolean;
  /** True when the new photo replaces an existing one. */
  isReplacing?: boolean;
}

export function PhotoSourceButtons({
  onPick,
  recoveryKind = 'receipt',
  isPrimary,
  isReplacing,
}: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const { store } = useAccount();
  const { isCompact } = useLayout();
  const [activeSource, setActiveSource] = useState<PhotoSource | null>(null);
  const [lastStatus, setLastStatus] = useState<PhotoResult['status'] | 'unreadable' | null>(null);
  const pickPhoto = useAction(async (source: PhotoSource) => {
    setActiveSource(source);
    await store.write((writer) => pendingPhotoKind.write(writer, recoveryKind));
    const result = await photos.pickPhoto(source).catch(() => ({ status: 'unreadable' }) as const);
    setLastStatus(result.status);
    if (result.status === 'picked') await onPick(result.uri);
  }, 'inline');
  const size = isPrimary ? 'regular' : 'small';

  return (
    <>
      {lastStatus === 'permissionDenied' && (
        <Banner
          tone="warning"
          title={t('photos.cameraDeniedTitle')}
          message={t('photos.cameraDeniedMessage')}
          actions={[{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }]}
        />
      )}
      {lastStatus === 'unreadable' && <Banner tone="danger" message={t('photos.unreadable')} />}
      {pickPhoto.errorMessage !== null && <Banner tone="danger" message={pickPhoto.errorMessage} />}
      <Row gap="sm" align="stretch">
        <Button
          fill
          size={size}
          variant="secondary"
          icon={isCompact ? undefined : 'images-outline'}
          label={t(isReplacing ? 'photos.chooseAnother' : 'photos.choose')}
          isBusy={pickPhoto.isRunning && activeSource === 'library'}
          onPress={() => pickPhoto.run('library')}
        />
        <Button
          fill
          size={size}
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="camera-outline"
          label={t(isReplacing ? 'photos.retake' : 'photos.take')}
          isBusy={pickPhoto.isRunning && activeSource === 'camera'}
          onPress={() => pickPhoto.run('camera')}
        />
      </Row>
    </>
  );
}
