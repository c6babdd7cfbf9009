import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { pickLogo } from '../../device/pickLogo';
import type { LocalFile } from '../../device/types';
import { radius } from '../../theme';
import { Button, Card, FieldMessage, IconTile, Row, Stack, Text } from '../ui';

const PREVIEW_SIZE = 72;

type Props = { uri: string | null; onChange: (logo: LocalFile | null) => void };

export function LogoField({ uri, onChange }: Props) {
  const { t } = useTranslation();
  const pick = useMutation({ mutationFn: pickLogo, onSuccess: (logo) => logo && onChange(logo) });

  return (
    <Card>
      <Row gap="lg">
        {uri ? (
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={t('institute.logo.preview')}
            contentFit="contain"
            style={styles.preview}
          />
        ) : (
          <IconTile icon="image" size={PREVIEW_SIZE} />
        )}
        <Stack gap="xs" style={styles.texts}>
          <Text variant="label">{t('institute.logo.label')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('institute.logo.hint')}
          </Text>
        </Stack>
      </Row>
      {pick.isError && <FieldMessage error={t('common.errors.unreadable_image')} />}
      <Row>
        <Button
          grow
          compact
          variant="tonal"
          icon="upload"
          label={t(uri ? 'institute.logo.change' : 'institute.logo.choose')}
          loading={pick.isPending}
          onPress={() => pick.mutate()}
        />
        {uri && <Button compact variant="text" label={t('common.remove')} onPress={() => onChange(null)} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  preview: { width: PREVIEW_SIZE, height: PREVIEW_SIZE, borderRadius: radius.tile },
  texts: { flex: 1 },
});
