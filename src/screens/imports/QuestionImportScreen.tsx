import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportMappingStep } from '../../components/imports/ImportMappingStep';
import { ImportReviewStep } from '../../components/imports/ImportReviewStep';
import { ImportSourcePicker } from '../../components/imports/ImportSourcePicker';
import { TemplateRow } from '../../components/imports/TemplateRow';
import { useImportSteps } from '../../components/imports/useImportSteps';
import { EmptyState, Notice, ScreenLayout } from '../../components/ui';
import type { StackScreenProps } from '../../navigation/types';

export function QuestionImportScreen({ navigation }: StackScreenProps<'QuestionImport'>) {
  const { t } = useTranslation();
  const { step, isUploading, uploadProgress, uploadError, goToStep, goBack, uploadSource } = useImportSteps();
  // The back swipe and Android's back button return to the previous step.
  usePreventRemove(step.name === 'mapping' || step.name === 'review', goBack);

  if (step.name === 'source') {
    return (
      <ImportSourcePicker
        headerTitle={t('imports.title')}
        fileHint={t('imports.source.questionFormats')}
        pasteLabel={t('imports.source.pasteLabel')}
        pastePlaceholder={t('imports.source.pastePlaceholder')}
        initialSource={step.source}
        isLoading={isUploading}
        uploadProgress={uploadProgress}
        error={uploadError}
        onSubmit={(source) => uploadSource({ source })}
      >
        <TemplateRow />
        <Notice tone="neutral" message={t('imports.source.reassurance')} />
      </ImportSourcePicker>
    );
  }

  if (step.name === 'done') {
    return (
      <ScreenLayout headerTitle={t('imports.title')}>
        <EmptyState
          icon="success"
          tone="success"
          title={t('imports.done.title', { count: step.result.createdCount })}
          message={t('imports.done.message')}
          action={{ label: t('imports.done.openBank'), onPress: () => navigation.goBack() }}
          secondaryAction={{ label: t('imports.done.importAnother'), onPress: goBack }}
        />
      </ScreenLayout>
    );
  }

  const { source, questionImport } = step;
  if (step.name === 'mapping' && questionImport.layout) {
    return (
      <ImportMappingStep
        key={questionImport.id}
        layout={questionImport.layout}
        isLoading={isUploading}
        error={uploadError}
        onBack={goBack}
        onReadAgain={(columnMapping) => uploadSource({ source, columnMapping }, 'mapping')}
        onConfirm={(columnMapping) => uploadSource({ source, columnMapping })}
      />
    );
  }

  return (
    <ImportReviewStep
      sourceName={'file' in source ? source.file.name : t('imports.source.pastedText')}
      questionImport={questionImport}
      onBack={goBack}
      onEditMapping={() => goToStep({ ...step, name: 'mapping' })}
      onImported={(result) => goToStep({ name: 'done', result })}
    />
  );
}
