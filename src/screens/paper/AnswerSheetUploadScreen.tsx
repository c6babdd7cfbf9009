import { useTranslation } from 'react-i18next';

import { DraftPageEditor } from '../../components/paper/DraftPageEditor';
import { Button, EmptyState, Notice, QueryView, ScreenLayout, Text } from '../../components/ui';
import { useIsPickingPages } from '../../hooks/usePagePicker';
import { useMember } from '../../hooks/useSession';
import { usePageDraft } from '../../hooks/useSheetUpload';
import { MAX_SHEET_PAGE_COUNT } from '../../lib/sheetsApi';
import type { StackScreenProps } from '../../navigation/types';

export function AnswerSheetUploadScreen({ navigation, route }: StackScreenProps<'AnswerSheetUpload'>) {
  const { t } = useTranslation();
  const member = useMember();
  const { examId, candidate } = route.params;
  const { query, setPages, hasStorageFailed, handIn } = usePageDraft(examId, candidate?.id ?? member.id);
  const isPickingPages = useIsPickingPages();
  const pages = query.data ?? [];
  const hasKnownPageCount = pages.length > 0 && pages.every((page) => page.size);

  return (
    <ScreenLayout
      hideOfflineNotice
      headerTitle={
        candidate ? t('paper.upload.titleFor', { name: candidate.displayName }) : t('paper.upload.title')
      }
      belowHeader={
        (hasStorageFailed || handIn.isError) && (
          <Notice tone="danger" message={t('paper.upload.storageFailed')} />
        )
      }
      footer={
        <Button
          grow
          icon="send"
          label={
            hasKnownPageCount
              ? t('paper.upload.handInPages', { count: pages.length })
              : t('paper.upload.handIn')
          }
          disabled={pages.length === 0 || isPickingPages}
          loading={handIn.isPending}
          onPress={() => handIn.mutate(pages, { onSuccess: () => navigation.goBack() })}
        />
      }
    >
      <QueryView query={query}>
        {() => (
          <>
            <Text color="textSecondary">
              {t(pages.length > 0 ? 'paper.upload.checkPages' : 'paper.upload.addPages', {
                limit: MAX_SHEET_PAGE_COUNT,
              })}
            </Text>
            <DraftPageEditor
              pages={pages}
              maxPageCount={MAX_SHEET_PAGE_COUNT}
              onChange={setPages}
              disabled={handIn.isPending}
            />
            {pages.length === 0 && (
              <EmptyState icon="scan" title={t('paper.upload.empty')} message={t('paper.upload.tips')} />
            )}
          </>
        )}
      </QueryView>
    </ScreenLayout>
  );
}
