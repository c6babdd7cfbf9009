import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { pickImportFile } from '../../device/pickImportFile';
import type { ImportSource } from '../../lib/importsApi';
import { spacing } from '../../theme';
import {
  Button,
  Card,
  IconTile,
  LinearProgress,
  Notice,
  ScreenLayout,
  SegmentedControl,
  Text,
  TextField,
  useDiscardGuard,
  useSnackbar,
} from '../ui';
import { getImportErrorMessage } from './importErrorMessage';

const MAX_FILE_BYTES = 25 * 1024 * 1024;

type Props = {
  headerTitle: string;
  /** Names the accepted formats. */
  fileHint: string;
  pasteLabel: string;
  pastePlaceholder: string;
  /** The last submitted source, so that its text is still there after going back. */
  initialSource?: ImportSource;
  isLoading: boolean;
  /** From 0 to 1. */
  uploadProgress?: number;
  error: unknown;
  onSubmit: (source: ImportSource) => void;
  children?: ReactNode;
};

/** The first screen of an import: choose a file, or paste text. */
export function ImportSourcePicker(props: Props) {
  const { headerTitle, fileHint, pasteLabel, pastePlaceholder, initialSource, isLoading, error, onSubmit } =
    props;
  const { t } = useTranslation();
  const { showError } = useSnackbar();
  const [text, setText] = useState(initialSource && 'text' in initialSource ? initialSource.text : '');
  const [isPasting, setIsPasting] = useState(text !== '');
  const [problem, setProblem] = useState<'fileTooLarge' | 'pasteRequired' | null>(null);
  useDiscardGuard(text.trim() !== '');

  async function submitFile() {
    const pickedFile = await pickImportFile();
    if (!pickedFile) return;
    const isTooLarge = pickedFile.sizeBytes > MAX_FILE_BYTES;
    setProblem(isTooLarge ? 'fileTooLarge' : null);
    if (!isTooLarge) onSubmit({ file: pickedFile.file });
  }

  function submitText() {
    const isEmpty = text.trim() === '';
    setProblem(isEmpty ? 'pasteRequired' : null);
    if (!isEmpty) onSubmit({ text });
  }

  const chooseFile = () => void submitFile().catch(showError);
  const errorMessage =
    problem === 'fileTooLarge'
      ? t('imports.source.fileTooLarge')
      : error
        ? getImportErrorMessage(error)
        : null;

  return (
    <ScreenLayout
      headerTitle={headerTitle}
      footer={
        <Button
          grow
          label={t(isPasting ? 'common.preview' : 'imports.source.chooseFile')}
          icon={isPasting ? 'show' : 'browseFiles'}
          loading={isLoading}
          onPress={isPasting ? submitText : chooseFile}
        />
      }
    >
      <SegmentedControl
        label={t('imports.source.label')}
        value={isPasting}
        onChange={setIsPasting}
        options={[
          { value: false, label: t('imports.source.file'), icon: 'importFile' },
          { value: true, label: t('imports.source.paste'), icon: 'paste' },
        ]}
      />
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      {isPasting ? (
        <TextField
          multiline
          label={pasteLabel}
          placeholder={pastePlaceholder}
          value={text}
          onChangeText={setText}
          error={problem === 'pasteRequired' ? t('imports.source.pasteRequired') : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.pasteField}
        />
      ) : (
        <FileCard
          hint={fileHint}
          progress={isLoading ? (props.uploadProgress ?? 1) : null}
          onPress={chooseFile}
        />
      )}
      {props.children}
    </ScreenLayout>
  );
}

function FileCard({
  hint,
  progress,
  onPress,
}: {
  hint: string;
  progress: number | null;
  onPress: () => void;
}) {
  const { t } = useTranslation();

  if (progress !== null) {
    const status = t(progress < 1 ? 'imports.source.uploading' : 'imports.source.reading');
    return (
      <Card style={styles.fileCard}>
        <Text variant="heading" align="center" aria-live="polite">
          {status}
        </Text>
        <LinearProgress progress={progress} label={status} />
      </Card>
    );
  }
  return (
    <Card onPress={onPress} style={[styles.fileCard, styles.centered]}>
      <IconTile icon="spreadsheet" tone="primary" size={64} />
      <Text variant="heading" align="center">
        {t('imports.source.fileHeading')}
      </Text>
      <Text color="textSecondary" align="center">
        {hint}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  fileCard: { minHeight: 220, justifyContent: 'center', paddingVertical: spacing.xl },
  centered: { alignItems: 'center', gap: spacing.sm },
  pasteField: { minHeight: 196, maxHeight: 260 },
});
