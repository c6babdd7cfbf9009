import { type ReactNode, useState } from 'react';
import {
  type Control,
  Controller,
  useFieldArray,
  useFormState,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/useAppServices';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { RichTextField } from '../content/RichTextField';
import {
  Button,
  Card,
  FieldMessage,
  FormTextField,
  IconButton,
  type MenuItem,
  OverflowMenu,
  Row,
  SectionHeading,
  Stack,
  Text,
  Touchable,
  useConfirm,
} from '../ui';
import { createEmptySection, type LessonFormValues, summarizeSection } from './lessonForm';

type SectionCardProps = {
  control: Control<LessonFormValues>;
  index: number;
  isOpen: boolean;
  error?: string;
  menuItems: MenuItem[];
  onToggle: () => void;
};

function SectionCard({ control, index, isOpen, error, menuItems, onToggle }: SectionCardProps) {
  const { t } = useTranslation();
  const section = useWatch({ control, name: `sections.${index}` });
  const number = index + 1;

  return (
    <Card>
      <Row gap="xs" style={styles.header}>
        <Touchable aria-expanded={isOpen} onPress={onToggle} style={styles.summary}>
          <Text variant="captionStrong" color="primary">
            {t('lessons.sectionNumber', { number })}
          </Text>
          {!isOpen && (
            <Text variant="label" numberOfLines={2}>
              {section.title || summarizeSection(section) || t('lessons.editor.emptySection')}
            </Text>
          )}
        </Touchable>
        <IconButton
          icon={isOpen ? 'up' : 'edit'}
          label={t(isOpen ? 'lessons.editor.collapse' : 'lessons.editor.expand', { number })}
          onPress={onToggle}
        />
        <OverflowMenu label={t('lessons.editor.sectionActions', { number })} items={menuItems} />
      </Row>
      {isOpen ? (
        <>
          <FormTextField
            control={control}
            name={`sections.${index}.title`}
            label={t('lessons.editor.sectionTitle')}
            maxLength={200}
          />
          <Controller
            control={control}
            name={`sections.${index}.body`}
            render={({ field }) => (
              <RichTextField
                label={t('lessons.editor.sectionBody')}
                value={field.value}
                onChangeText={field.onChange}
                error={error}
              />
            )}
          />
        </>
      ) : (
        <FieldMessage error={error} />
      )}
    </Card>
  );
}

/** One section is open at a time, so a long lesson mounts a single text input. */
export function SectionListEditor({ form }: { form: UseFormReturn<LessonFormValues> }): ReactNode {
  const { t } = useTranslation();
  const { control, getValues } = form;
  const confirm = useConfirm();
  const { createUuid } = useDevice();
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'sections' });
  const { errors } = useFormState({ control });
  const [openIndex, setOpenIndex] = useState(fields.length === 1 ? 0 : null);

  function moveSection(index: number, targetIndex: number) {
    swap(index, targetIndex);
    setOpenIndex(null);
  }

  async function removeSection(index: number) {
    const isConfirmed =
      !getValues(`sections.${index}.body`).trim() ||
      (await confirm({
        title: t('lessons.editor.removeSectionTitle', { number: index + 1 }),
        message: t('lessons.editor.removeSectionMessage'),
        confirmLabel: t('common.remove'),
        destructive: true,
      }));
    if (!isConfirmed) return;
    setOpenIndex(null);
    remove(index);
  }

  function addSection() {
    append(createEmptySection(createUuid()));
    setOpenIndex(fields.length);
  }

  return (
    <Stack>
      <SectionHeading title={t('lessons.editor.sections')} />
      {fields.map(({ id }, index) => (
        <SectionCard
          key={id}
          control={control}
          index={index}
          isOpen={index === openIndex}
          error={errors.sections?.[index]?.body?.message}
          onToggle={() => setOpenIndex(index === openIndex ? null : index)}
          menuItems={[
            {
              icon: 'arrowUp',
              label: t('lessons.editor.moveUp'),
              disabled: index === 0,
              onPress: () => moveSection(index, index - 1),
            },
            {
              icon: 'arrowDown',
              label: t('lessons.editor.moveDown'),
              disabled: index === fields.length - 1,
              onPress: () => moveSection(index, index + 1),
            },
            {
              icon: 'delete',
              label: t('lessons.editor.removeSection'),
              destructive: true,
              disabled: fields.length === 1,
              onPress: () => void removeSection(index),
            },
          ]}
        />
      ))}
      <Button variant="tonal" icon="add" label={t('lessons.editor.addSection')} onPress={addSection} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  header: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  summary: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
});
