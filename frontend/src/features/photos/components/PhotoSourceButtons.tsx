import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useDevice } from '@/device/device';
import type { PhotoSource } from '@/device/photos';
import { useAction } from '@/hooks/use-action';

interface PhotoSourceButtonsProps {
  onPick: (temporaryUri: string) => void;
  /** Makes the camera the screen's primary action. */
  isPrimary?: boolean;
}

export function PhotoSourceButtons({ onPick, isPrimary }: PhotoSourceButtonsProps): ReactNode {
  const { t } = useTranslation();
  const { photos } = useDevice();
  const [isCameraDenied, setIsCameraDenied] = useState(false);
  const pickPhoto = useAction(async (source: PhotoSource) => {
    const result = await photos.pickPhoto(source);
    setIsCameraDenied(result.status === 'permissionDenied');
    if (result.status === 'picked') onPick(result.uri);
  }, 'inline');
  const size = isPrimary ? 'regular' : 'small';

  return (
    <>
      {isCameraDenied && (
        <Banner
          tone="warning"
          title={t('photos.cameraDeniedTitle')}
          message={t('photos.cameraDeniedMessage')}
          actions={[{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }]}
        />
      )}
      {pickPhoto.errorMessage !== null && <Banner tone="danger" message={t('photos.unreadable')} />}
      <Row gap="sm" align="stretch">
        <Button
          fill
          size={size}
          variant="secondary"
          icon="images-outline"
          label={t('photos.choose')}
          onPress={() => pickPhoto.run('library')}
        />
        <Button
          fill
          size={size}
          variant={isPrimary ? 'primary' : 'secondary'}
          icon="camera-outline"
          label={t('photos.take')}
          onPress={() => pickPhoto.run('camera')}
        />
      </Row>
    </>
  );
}
