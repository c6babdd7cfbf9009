import { Controller, useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sumScores } from '../../lib/paper/correctionEdits';
import {
  createNextRow,
  MAX_LABEL_LENGTH,
  MAX_SCHEME_ROW_COUNT,
  type SchemeRowValues,
} from '../../lib/paper/schemeRows';
import { formatNumber } from '../../utils/numbers';
import { Button, Card, Fact, FilterChips, FormNumberField, FormTextField, IconButton, Row } from '../ui';

const FIELD_LABEL_HEIGHT = 26;

type SchemeValues = { scheme: SchemeRowValues[] };

type Props = { totalMarks: number | null; topics: { id: string; name: string }[] };

/** Edits the `scheme` field of the enclosing FormProvider's form. */
export function SchemeFields({ totalMarks, topics }: Props) {
  const { t } = useTranslation();
  const { control } = useFormContext<SchemeValues>();
  const { fields, append, remove } = useFieldArray({ control, name: 'scheme' });
  const rows = useWatch({ control, name: 'scheme' });
  const schemeMarks = sumScores(rows.map((row) => row.maxMarks || 0));
  const topicOptions = [
    { value: null, label: t('paper.scheme.noTopic') },
    ...topics.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function validateLabel(label: string, index: number, { scheme }: SchemeValues): string | true {
    const normalizedLabel = label.trim().toLowerCase();
    if (normalizedLabel === '') return t('common.validation.required');
    const firstIndex = scheme.findIndex((row) => row.label.trim().toLowerCase() === normalizedLabel);
    return firstIndex === index || t('paper.errors.duplicate_label');
  }

  return (
    <>
      {fields.map((field, index) => (
        <Card key={field.id} aria-label={t('paper.scheme.row', { number: index + 1 })}>
          <Row align="flex-start">
            <FormTextField
              control={control}
              name={`scheme.${index}.label`}
              rules={{ validate: (label, values) => validateLabel(label, index, values) }}
              label={t('paper.scheme.label')}
              maxLength={MAX_LABEL_LENGTH}
              autoCapitalize="none"
              autoCorrect={false}
              containerStyle={styles.field}
            />
            <FormNumberField
              control={control}
              name={`scheme.${index}.maxMarks`}
              label={t('paper.scheme.maxMarks')}
              min={0.01}
              max={totalMarks || undefined}
              selectTextOnFocus
              containerStyle={styles.field}
            />
            <View style={styles.remove}>
              <IconButton
                icon="delete"
                color="textSecondary"
                label={t('paper.scheme.removeRow', { number: index + 1 })}
                onPress={() => remove(index)}
              />
            </View>
          </Row>
          {topics.length > 0 && (
            <Controller
              control={control}
              name={`scheme.${index}.topicId`}
              render={({ field: { value, onChange } }) => (
                <FilterChips
                  label={t('paper.scheme.topic')}
                  options={topicOptions}
                  value={value}
                  onChange={onChange}
                />
              )}
            />
          )}
        </Card>
      ))}
      {totalMarks && rows.length > 0 ? (
        <Fact
          icon={schemeMarks === totalMarks ? 'success' : 'warning'}
          color={schemeMarks === totalMarks ? 'success' : 'warning'}
          label={t('paper.scheme.sum', { sum: formatNumber(schemeMarks), total: formatNumber(totalMarks) })}
        />
      ) : null}
      <Button
        compact
        variant="tonal"
        icon="add"
        label={t('paper.scheme.addRow')}
        disabled={rows.length >= MAX_SCHEME_ROW_COUNT}
        onPress={() => append(createNextRow(rows), { shouldFocus: false })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  remove: { paddingTop: FIELD_LABEL_HEIGHT },
});
