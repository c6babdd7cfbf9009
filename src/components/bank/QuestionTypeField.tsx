import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { QuestionType } from '../../lib/questionsApi';
import { FieldFrame, FilterChip, Row } from '../ui';
import { QUESTION_TYPE_ICONS, QUESTION_TYPES } from './questionTypes';

type Props = { value: QuestionType; onChange: (type: QuestionType) => void };

export function QuestionTypeField({ value, onChange }: Props) {
  const { t } = useTranslation();

  return (
    <FieldFrame label={t('bank.type')} hint={t(`bank.editor.typeHints.${value}`)}>
      <Row wrap role="radiogroup" aria-label={t('bank.type')} style={styles.chips}>
        {QUESTION_TYPES.map((type) => (
          <FilterChip
            key={type}
            role="radio"
            label={t(`common.questionTypes.${type}`)}
            icon={QUESTION_TYPE_ICONS[type]}
            selected={type === value}
            onPress={() => onChange(type)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
