import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { useContentPreview } from '../../hooks/useContentPreview';
import { insertBlock, insertNextBlank, insertText } from '../../lib/richText/textEdits';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Button, FieldFrame, IconButton, Text, TextField } from '../ui';
import { FormattingToolbar } from './FormattingToolbar';
import { FormulaSheet } from './FormulaSheet';
import { ImageSheet } from './ImageSheet';
import { PreviewProblems } from './PreviewProblems';
import { RichText } from './RichText';
import { useTextEditing } from './useTextEditing';

type Props = {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  error?: string;
  hint?: string;
  placeholder?: string;
  hasBlankButton?: boolean;
  /** For short texts such as options: one line high, with the toolbar behind a button. */
  isCompact?: boolean;
  /** Keeps `label` as the accessible name only. */
  hideLabel?: boolean;
};

export function RichTextField({
  label,
  value,
  onChangeText,
  error,
  hint,
  placeholder,
  hasBlankButton,
  isCompact,
  hideLabel,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { applyEdit, inputProps } = useTextEditing(value, onChangeText);
  const preview = useContentPreview([value]);
  const [isToolbarOpen, setIsToolbarOpen] = useState(!isCompact);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [openSheet, setOpenSheet] = useState<'formula' | 'image' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function showSheet(sheet: 'formula' | 'image') {
    Keyboard.dismiss();
    setOpenSheet(sheet);
  }

  function insertContent(content: string, isBlock: boolean) {
    applyEdit((state) => (isBlock && !isCompact ? insertBlock(state, content) : insertText(state, content)));
    setIsPreviewOpen(true);
    closeSheet();
  }

  const toolbarButton = isCompact && (
    <IconButton
      icon="fontSize"
      label={t('content.toolbar.show')}
      selected={isToolbarOpen}
      onPress={() => setIsToolbarOpen(!isToolbarOpen)}
    />
  );

  return (
    <FieldFrame label={hideLabel ? undefined : label} hint={hint}>
      {isToolbarOpen && (
        <FormattingToolbar
          hasBlockTools={!isCompact}
          isPreviewOpen={isPreviewOpen}
          onEdit={applyEdit}
          onFormulaPress={() => showSheet('formula')}
          onImagePress={() => showSheet('image')}
          onPreviewPress={() => setIsPreviewOpen(!isPreviewOpen)}
        />
      )}
      <TextField
        {...inputProps}
        hideLabel
        multiline
        label={label}
        error={error}
        placeholder={placeholder}
        trailing={toolbarButton}
        style={isCompact ? styles.compactInput : styles.input}
      />
      <PreviewProblems preview={preview} isErrorShown={isPreviewOpen} />
      {hasBlankButton && (
        <Button
          variant="tonal"
          compact
          icon="fillBlank"
          label={t('content.addBlank')}
          onPress={() => applyEdit(insertNextBlank)}
        />
      )}
      {isToolbarOpen && isPreviewOpen && (
        <View style={styles.preview}>
          <Text variant="captionStrong" color="textSecondary">
            {t('common.preview')}
          </Text>
          {value.trim() ? (
            <RichText source={value} assets={preview.assets} />
          ) : (
            <Text color="textSecondary">{t('content.emptyPreview')}</Text>
          )}
        </View>
      )}
      {openSheet === 'formula' && <FormulaSheet onInsert={insertContent} onClose={closeSheet} />}
      {openSheet === 'image' && (
        <ImageSheet onInsert={(reference) => insertContent(reference, true)} onClose={closeSheet} />
      )}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // A bounded height keeps the toolbar on screen while a long text scrolls inside the input.
  input: { minHeight: 132, maxHeight: 260 },
  compactInput: { minHeight: 0 },
  preview: {
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
    backgroundColor: colors.surface,
  },
}));
