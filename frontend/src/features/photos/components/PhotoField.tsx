import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';
import { useDevice } from '@/device/device';

import type { PhotoValue } from '../data/photo-value';
import { AttachmentPreview } from './AttachmentPreview';
import { PhotoPreview } from './PhotoPreview';
import { PhotoSourceButtons } from './PhotoSourceButtons';

export function PhotoField({
  value,
  onChange,
}: {
  value: PhotoValue;
  onChange: (photo: PhotoValue) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { files } = useDevice();
  const unsavedUri = value?.temporaryUri;

  // Saving copies the photo, so the temporary file is unused once it is replaced or the form closes.
  useEffect(() => {
    if (unsavedUri === undefined) return undefined;
    return () => void files.removeTemporaryFile(unsavedUri).catch(console.error);
  }, [files, unsavedUri]);

  return (
    <Field label={t('photos.label')}>
      {value !== null &&
        (value.temporaryUri === undefined ? (
          <AttachmentPreview attachmentId={value.attachmentId} />
        ) : (
          <PhotoPreview uri={value.temporaryUri} />
        ))}
      <PhotoSourceButtons
        isReplacing={value !== null}
        onPick={(temporaryUri) => onChange({ attachmentId: randomUUID(), temporaryUri })}
      />
      {value !== null && (
        <Button variant="dangerText" size="small" label={t('photos.remove')} onPress={() => onChange(null)} />
      )}
    </Field>
  );
}
