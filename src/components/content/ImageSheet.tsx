import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { pickScaledImage } from '../../device/pickScaledImage';
import type { LocalFile } from '../../device/types';
import { useContentImageUpload } from '../../hooks/useContentImageUpload';
import { formatImageReference } from '../../lib/contentTokens';
import { lightColors, radius } from '../../theme';
import { BottomSheet, Button, ErrorNotice, FormTextField, LinearProgress, Notice } from '../ui';

const MAX_IMAGE_DIMENSION = 1600;

type Props = { onInsert: (imageReference: string) => void; onClose: () => void };

function ImageForm({ onInsert }: Pick<Props, 'onInsert'>) {
  const { t } = useTranslation();
  const [file, setFile] = useState<LocalFile | null>(null);
  const { control, handleSubmit } = useForm({ defaultValues: { altText: '' } });
  const pick = useMutation({
    mutationFn: () => pickScaledImage(MAX_IMAGE_DIMENSION),
    onSuccess: (pickedFile) => setFile(pickedFile ?? file),
  });
  const { upload, progress } = useContentImageUpload();

  const uploadAndInsert = handleSubmit(({ altText }) => {
    if (file)
      upload.mutate(file, { onSuccess: (image) => onInsert(formatImageReference(image.id, altText)) });
  });

  return (
    <>
      {file && (
        <Image
          source={file.uri}
          accessibilityLabel={t('content.image.chosen')}
          contentFit="contain"
          style={styles.image}
        />
      )}
      <Button
        variant="tonal"
        icon="image"
        label={t(file ? 'content.image.chooseAnother' : 'content.image.choose')}
        disabled={upload.isPending}
        onPress={() => pick.mutate()}
      />
      {pick.isError && <Notice tone="danger" message={t('common.errors.unreadable_image')} />}
      <FormTextField
        control={control}
        name="altText"
        label={t('content.image.altText')}
        hint={t('content.image.altTextHint')}
        maxLength={300}
        rules={{ validate: (altText) => altText.trim() !== '' || t('content.image.altTextRequired') }}
      />
      {upload.isPending && <LinearProgress progress={progress} label={t('content.image.uploading')} />}
      <ErrorNotice error={upload.error} />
      <Button
        label={t('content.image.insert')}
        disabled={!file}
        loading={upload.isPending}
        onPress={() => void uploadAndInsert()}
      />
    </>
  );
}

export function ImageSheet({ onInsert, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet visible title={t('content.toolbar.image')} onClose={onClose}>
      <ImageForm onInsert={onInsert} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  image: { height: 160, borderRadius: radius.tile, backgroundColor: lightColors.surface },
});
