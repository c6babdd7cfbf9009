import type { FieldValues, UseFormReturn } from 'react-hook-form';

import { VersionConflictSheet } from './VersionConflictSheet';

/** Form fields that are only consistent together, so one author's version of all of them is kept. */
export type ConflictSection<Values> = {
  label: string;
  keys: (keyof Values)[];
  describe: (values: Values) => string;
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
  const myValues = form.getValues();
  const fields = sections.map(({ label, keys, describe }) => {
    // Compares values, because different values can have the same description.
    const isEditedByMe = keys.some(
      (key) => JSON.stringify(myValues[key]) !== JSON.stringify(originalValues[key]),
    );
    const mine = describe(myValues);
    return {
      name: label,
      label,
      mine,
      theirs: describe(theirValues),
      original: isEditedByMe ? undefined : mine,
    };
  });

  function mergeValues(theirLabels: string[]) {
    const theirKeys = sections
      .filter((section) => theirLabels.includes(section.label))
      .flatMap((section) => section.keys);
    const mergedValues = { ...myValues };
    for (const key of theirKeys) mergedValues[key] = theirValues[key];

    form.reset(mergedValues, { keepDefaultValues: true });
    onMerged();
  }

  return (
    <VersionConflictSheet
      visible
      editorName={editorName}
      fields={fields}
      onResolve={mergeValues}
      onClose={onClose}
    />
  );
}
