import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import {
  insertBlock,
  type TextEdit,
  toggleCode,
  toggleDelimiters,
  toggleLinePrefix,
} from '../../lib/richText/textEdits';
import { IconButton } from '../ui';

type Props = {
  hasBlockTools: boolean;
  onEdit: (edit: TextEdit) => void;
  onFormulaPress: () => void;
  onImagePress: () => void;
};

const INLINE_TOOLS = [
  { name: 'bold', edit: (state) => toggleDelimiters(state, '**') },
  { name: 'italic', edit: (state) => toggleDelimiters(state, '*') },
  { name: 'subscript', edit: (state) => toggleDelimiters(state, '<sub>', '</sub>') },
  { name: 'superscript', edit: (state) => toggleDelimiters(state, '<sup>', '</sup>') },
  { name: 'code', edit: toggleCode },
] as const satisfies { name: string; edit: TextEdit }[];

const LINE_TOOLS = [
  { name: 'heading', prefix: '## ' },
  { name: 'bulletList', prefix: '- ' },
  { name: 'numberedList', prefix: '1. ' },
  { name: 'quote', prefix: '> ' },
] as const;

export function FormattingToolbar({ hasBlockTools, onEdit, onFormulaPress, onImagePress }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolbar}
    >
      <IconButton icon="formula" label={t('content.toolbar.formula')} onPress={onFormulaPress} />
      <IconButton icon="image" label={t('content.toolbar.image')} onPress={onImagePress} />
      {INLINE_TOOLS.map(({ name, edit }) => (
        <IconButton
          key={name}
          icon={name}
          label={t(`content.toolbar.${name}`)}
          onPress={() => onEdit(edit)}
        />
      ))}
      {hasBlockTools && (
        <>
          {LINE_TOOLS.map(({ name, prefix }) => (
            <IconButton
              key={name}
              icon={name}
              label={t(`content.toolbar.${name}`)}
              onPress={() => onEdit((state) => toggleLinePrefix(state, prefix))}
            />
          ))}
          <IconButton
            icon="table"
            label={t('content.toolbar.table')}
            onPress={() => onEdit((state) => insertBlock(state, t('content.tableTemplate')))}
          />
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ toolbar: { flex: 1 } });
