import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useContentPreview } from '../../hooks/useContentPreview';
import { formatFormula } from '../../lib/contentTokens';
import { insertText } from '../../lib/richText/textEdits';
import { createThemedStyles, MIN_TOUCH_SIZE, radius, spacing } from '../../theme';
import { BottomSheet, Button, Skeleton, SwitchRow, Text, TextField, Touchable } from '../ui';
import { PreviewProblems } from './PreviewProblems';
import { RichText } from './RichText';
import { MONOSPACE_FONT } from './textMarks';
import { useTextEditing } from './useTextEditing';

type Props = { onInsert: (content: string, isBlock: boolean) => void; onClose: () => void };

const EXAMPLES = [
  { name: 'fraction', symbol: 'a/b', tex: '\\frac{a}{b}' },
  { name: 'power', symbol: 'x²', tex: 'x^{2}' },
  { name: 'index', symbol: 'x₁', tex: 'x_{1}' },
  { name: 'root', symbol: '√x', tex: '\\sqrt{x}' },
  { name: 'times', symbol: '×', tex: '\\times ' },
  { name: 'plusMinus', symbol: '±', tex: '\\pm ' },
  { name: 'atMost', symbol: '≤', tex: '\\le ' },
  { name: 'pi', symbol: 'π', tex: '\\pi ' },
  { name: 'sum', symbol: '∑', tex: '\\sum_{i=1}^{n} ' },
  { name: 'integral', symbol: '∫', tex: '\\int_{a}^{b} ' },
  { name: 'chemistry', symbol: 'H₂O', tex: '\\ce{H2O}' },
] as const;

// The form is a child of the sheet because a portal's delayed updates would move the input's cursor.
function FormulaForm({ onInsert }: Pick<Props, 'onInsert'>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tex, setTex] = useState('');
  const [isBlock, setIsBlock] = useState(false);
  const { applyEdit, inputProps } = useTextEditing(tex, setTex);
  const content = tex.trim() && formatFormula(tex.trim(), isBlock);
  const preview = useContentPreview([content]);

  function renderPreview() {
    if (!content) return <Text color="textSecondary">{t('content.formula.emptyPreview')}</Text>;
    if (preview.isLoading) return <Skeleton width={120} height={24} />;
    return <RichText variant="option" source={content} assets={preview.assets} />;
  }

  return (
    <>
      <View style={styles.preview}>{renderPreview()}</View>
      <TextField
        {...inputProps}
        label={t('content.formula.inputLabel')}
        hint={t('content.formula.hint')}
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        style={styles.input}
      />
      <PreviewProblems preview={preview} />
      <ScrollView horizontal keyboardShouldPersistTaps="always" contentContainerStyle={styles.examples}>
        {EXAMPLES.map((example) => (
          <Touchable
            key={example.name}
            aria-label={t(`content.formula.examples.${example.name}`)}
            style={styles.example}
            onPress={() => applyEdit((state) => insertText(state, example.tex))}
          >
            <Text variant="option">{example.symbol}</Text>
          </Touchable>
        ))}
      </ScrollView>
      <SwitchRow label={t('content.formula.ownLine')} value={isBlock} onChange={setIsBlock} />
      <Button
        label={t('content.formula.insert')}
        disabled={!content || preview.invalidFormulas.length > 0}
        onPress={() => onInsert(content, isBlock)}
      />
    </>
  );
}

export function FormulaSheet({ onInsert, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <BottomSheet visible title={t('content.toolbar.formula')} onClose={onClose}>
      <FormulaForm onInsert={onInsert} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.md,
    borderRadius: radius.tile,
    backgroundColor: colors.background,
  },
  input: { fontFamily: MONOSPACE_FONT },
  examples: { gap: spacing.sm },
  example: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.muted,
  },
}));
