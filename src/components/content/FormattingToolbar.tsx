import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  insertBlock,
  type TextEdit,
  toggleCode,
  toggleDelimiters,
  toggleLinePrefix,
} from '../../lib/richText/textEdits';
import { createThemedStyles, radius } from '../../theme';
import { IconButton } from '../ui';

type Props = {
  hasBlockTools: boolean;
  isPreviewOpen: boolean;
  onEdit: (edit: TextEdit) => void;
  onFormulaPress: () => void;
  onImagePress: () => void;
  onPreviewPress: () => void;
};

const EDITS = {
  bold: (state) => toggleDelimiters(state, '**'),
  italic: (state) => toggleDelimiters(state, '*'),
  subscript: (state) => toggleDelimiters(state, '<sub>', '</sub>'),
  superscript: (state) => toggleDelimiters(state, '<sup>', '</sup>'),
  code: toggleCode,
  heading: (state) => toggleLinePrefix(state, '## '),
  bulletList: (state) => toggleLinePrefix(state, '- '),
  numberedList: (state) => toggleLinePrefix(state, '1. '),
  quote: (state) => toggleLinePrefix(state, '> '),
} satisfies Record<string, TextEdit>;

export function FormattingToolbar({
  hasBlockTools,
  isPreviewOpen,
  onEdit,
  onFormulaPress,
  onImagePress,
  onPreviewPress,
}: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);

  const renderTool = (name: keyof typeof EDITS) => (
    <IconButton
      key={name}
      icon={name}
      label={t(`content.toolbar.${name}`)}
      onPress={() => onEdit(EDITS[name])}
    />
  );
  const insertTable = () => onEdit((state) => insertBlock(state, t('content.tableTemplate')));

  return (
    <View role="toolbar" aria-label={t('content.toolbar.label')} style={styles.toolbar}>
      <View style={styles.row}>
        <IconButton icon="formula" label={t('content.toolbar.formula')} onPress={onFormulaPress} />
        <IconButton icon="image" label={t('content.toolbar.image')} onPress={onImagePress} />
        {renderTool('bold')}
        <IconButton
          icon={isExpanded ? 'up' : 'down'}
          label={t('content.toolbar.more')}
          selected={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
        <View style={styles.spacer} />
        <IconButton
          icon="show"
          label={t('content.toolbar.preview')}
          selected={isPreviewOpen}
          onPress={onPreviewPress}
        />
      </View>
      {isExpanded && (
        <View style={styles.row}>
          {(['italic', 'subscript', 'superscript', 'code'] as const).map(renderTool)}
          {hasBlockTools && (['heading', 'bulletList', 'numberedList', 'quote'] as const).map(renderTool)}
          {hasBlockTools && (
            <IconButton icon="table" label={t('content.toolbar.table')} onPress={insertTable} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { borderRadius: radius.tile, backgroundColor: colors.muted },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  spacer: { flex: 1 },
}));
