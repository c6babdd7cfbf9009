import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { VersionConflictSheet, type ConflictField } from './VersionConflictSheet';

/** Form fields that are only consistent together, so one author's version of all of them is kept. */
export type ConflictSection<Values> = {
  label: string;
  keys: (keyof Values)[];
  describe: (values: Values) => string;
  /** Applies both authors' edits to `keys`, so that the section needs no choice. */
  combine?: (mine: Values, theirs: Values, original: Values) => Partial<Values>;
};

type Props<Values extends FieldValues> = {
  form: UseFormReturn<Values>;
  sections: ConflictSection<Values>[];
  originalValues: Values;
  theirValues: Values;
  editorName: string;
  onMerged: () => void;
  onClose: () => void;
};

function isDifferent<Values>({ keys }: ConflictSection<Values>, first: Values, second: Values): boolean {
  return keys.some((key) => JSON.stringify(first[key]) !== JSON.stringify(second[key]));
}

/** Merges another author's saved values into `form`, section by section as the user chooses. */
export function FormConflictSheet<Values extends FieldValues>({
  form,
  sections,
  originalValues,
  theirValues,
  editorName,
  onMerged,
  onClose,
}: Props<Values>) {
  const { t } = useTranslation();
  const myValues = form.getValues();
  const combinedValues: Values = Object.assign(
    { ...myValues },
    ...sections.map((section) => section.combine?.(myValues, theirValues, originalValues)),
  );
  const combinedSections = sections.filter(
    (section) => section.combine && isDifferent(section, theirValues, originalValues),
  );

  function convertToField(section: ConflictSection<Values>): ConflictField<string> {
    const { label, describe } = section;
    const [mine, theirs] = [describe(myValues), describe(theirValues)];
    const isEditedByMe = isDifferent(section, myValues, originalValues);
    // A description can omit the part that both authors changed, and equal texts would hide the choice.
    const hasHiddenConflict =
      mine === theirs &&
      isEditedByMe &&
      isDifferent(section, theirValues, originalValues) &&
      isDifferent(section, theirValues, myValues);
    return {
      name: label,
      label,
      mine,
      theirs: hasHiddenConflict ? `${theirs}\n${t('common.conflict.differs')}` : theirs,
      original: isEditedByMe ? undefined : mine,
    };
  }

  function mergeValues(theirLabels: string[]) {
    const theirKeys = sections
      .filter((section) => theirLabels.includes(section.label))
      .flatMap((section) => section.keys);
    const mergedValues = { ...combinedValues };
    for (const key of theirKeys) mergedValues[key] = theirValues[key];

    form.reset(mergedValues, { keepDefaultValues: true });
    onMerged();
  }

  return (
    <VersionConflictSheet
      visible
      editorName={editorName}
      fields={sections.filter((section) => !section.combine).map(convertToField)}
      onResolve={mergeValues}
      onClose={onClose}
    >
      {combinedSections.map(({ label, describe }) => (
        <Notice
          key={label}
          title={label}
          message={t('common.conflict.combined', {
            name: editorName,
            result: describe(combinedValues) || t('common.conflict.empty'),
          })}
        />
      ))}
    </VersionConflictSheet>
  );
}
