import { useState } from 'react';

import { useImportUpload } from '../../hooks/useQuestionImport';
import type { ImportRequest, ImportResult, ImportSource, QuestionImport } from '../../lib/importsApi';

type ImportStep =
  | { name: 'source'; source?: ImportSource }
  | { name: 'mapping' | 'review'; source: ImportSource; questionImport: QuestionImport }
  | { name: 'done'; result: ImportResult };

type ImportSteps = {
  step: ImportStep;
  isUploading: boolean;
  uploadProgress: number;
  uploadError: unknown;
  goToStep: (step: ImportStep) => void;
  goBack: () => void;
  /** Sends the file, then shows `nextStepName`, or the mapping step if the server needs an answer. */
  uploadSource: (request: ImportRequest, nextStepName?: 'mapping' | 'review') => void;
};

export function useImportSteps(): ImportSteps {
  const [step, setStep] = useState<ImportStep>({ name: 'source' });
  const { upload, uploadProgress } = useImportUpload();

  function goToStep(nextStep: ImportStep) {
    // Resetting also drops the callback of an upload that is still running.
    upload.reset();
    setStep(nextStep);
  }

  function goBack() {
    if (step.name === 'mapping' && !step.questionImport.isColumnMappingRequired)
      goToStep({ ...step, name: 'review' });
    else goToStep({ name: 'source', source: 'source' in step ? step.source : undefined });
  }

  function uploadSource(request: ImportRequest, nextStepName: 'mapping' | 'review' = 'review') {
    upload.mutate(request, {
      onSuccess(questionImport) {
        const name = questionImport.isColumnMappingRequired ? 'mapping' : nextStepName;
        setStep({ name, source: request.source, questionImport });
      },
    });
  }

  return {
    step,
    isUploading: upload.isPending,
    uploadProgress,
    uploadError: upload.error,
    goToStep,
    goBack,
    uploadSource,
  };
}
