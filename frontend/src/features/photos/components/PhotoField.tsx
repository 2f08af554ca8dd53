import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Field } from '@/components/Field';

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
  return (
    <Field label={t('photos.label')}>
      {value !== null &&
        (value.temporaryUri === undefined ? (
          <AttachmentPreview attachmentId={value.attachmentId} />
        ) : (
          <PhotoPreview uri={value.temporaryUri} />
        ))}
      <PhotoSourceButtons onPick={(temporaryUri) => onChange({ attachmentId: randomUUID(), temporaryUri })} />
      {value !== null && (
        <Button variant="dangerText" size="small" label={t('photos.remove')} onPress={() => onChange(null)} />
      )}
    </Field>
  );
}
