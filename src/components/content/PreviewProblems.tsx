import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ContentPreviewState } from '../../hooks/useContentPreview';
import { getErrorMessage } from '../../i18n/errorMessages';
import { FieldMessage, Notice } from '../ui';

const MAX_QUOTED_TEX_LENGTH = 60;

type Props = { preview: ContentPreviewState; isErrorShown?: boolean };

/** Lists the invalid formulas, and a failed preview request when `isErrorShown`. */
export function PreviewProblems({ preview, isErrorShown = true }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      {preview.invalidFormulas.map(({ tex, reason }, index) => (
        <FieldMessage
          key={index}
          error={t('content.formula.invalid', { tex: tex.trim().slice(0, MAX_QUOTED_TEX_LENGTH), reason })}
        />
      ))}
      {preview.error && isErrorShown && (
        <Notice
          tone="warning"
          title={t('content.previewFailed')}
          message={getErrorMessage(preview.error)}
          action={{ label: t('common.retry'), onPress: preview.retry }}
        />
      )}
    </>
  );
}
