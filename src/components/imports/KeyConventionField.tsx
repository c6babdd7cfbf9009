import { useTranslation } from 'react-i18next';

import type { KeyConvention, SpreadsheetLayout } from '../../lib/importsApi';
import { summarizeRichText } from '../../lib/richText/summarizeRichText';
import { Card, ChoiceCards, SectionHeading, Text } from '../ui';

const KEY_CONVENTIONS: KeyConvention[] = [
  'letter',
  'text',
  'oneBased',
  'zeroBased',
  'firstOption',
  'extraOption',
];

type Props = {
  /** With an example, only the conventions that fit it are offered. */
  example: SpreadsheetLayout['keyExample'];
  value: KeyConvention | null;
  onChange: (keyConvention: KeyConvention) => void;
};

export function KeyConventionField({ example, value, onChange }: Props) {
  const { t } = useTranslation();
  const readings = example?.readings ?? [];
  const options = KEY_CONVENTIONS.flatMap((keyConvention) => {
    const answers = readings.find((reading) => reading.keyConvention === keyConvention)?.answers;
    if (readings.length > 0 && !answers && keyConvention !== value) return [];
    return {
      value: keyConvention,
      label: t(`imports.mapping.conventions.${keyConvention}`),
      description: answers && t('imports.mapping.exampleAnswer', { answers: answers.join(', ') }),
    };
  });

  return (
    <>
      <SectionHeading title={t('imports.mapping.keyHeading')} />
      {example && readings.length > 0 && (
        <Card tone="neutral">
          <Text variant="captionStrong" color="textSecondary">
            {t('imports.mapping.example')}
          </Text>
          <Text variant="label">{summarizeRichText(example.stem)}</Text>
          {example.key !== '' && <Text>{t('imports.mapping.exampleKey', { key: example.key })}</Text>}
        </Card>
      )}
      <ChoiceCards
        label={t('imports.mapping.keyHeading')}
        options={options}
        value={value}
        onChange={onChange}
      />
      {(value === 'firstOption' || value === 'extraOption') && (
        <Text variant="caption" color="textSecondary">
          {t('imports.mapping.shuffleNote')}
        </Text>
      )}
    </>
  );
}
