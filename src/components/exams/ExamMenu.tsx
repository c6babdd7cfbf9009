import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../hooks/useAppServices';
import { useCloseExam, useCopyPaperExam, useDeleteExam } from '../../hooks/useExams';
import { createDefaultWindow } from '../../lib/examFields';
import type { Exam } from '../../lib/examsApi';
import { OverflowMenu, useConfirm, useSnackbar, type MenuItem } from '../ui';
import { createCopyTitle } from './examForm';

type Props = { exam: Exam; onEdit: () => void };

export function ExamMenu({ exam, onEdit }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const closeExam = useCloseExam();
  const deleteExam = useDeleteExam();
  const copyPaperExam = useCopyPaperExam(exam.id);
  const { clock } = useDevice();
  const { id, title, kind, status } = exam;

  /** A paper's copy is saved at once, because the server copies its files. */
  function duplicateExam() {
    if (kind === 'online') return navigation.navigate('ExamBuilder', { examId: id, isCopy: true });

    copyPaperExam.mutate(
      { title: createCopyTitle(title), opensAt: createDefaultWindow(clock.now()).opensAt },
      {
        onSuccess({ examId }) {
          showMessage(t('exams.builder.copySaved'));
          navigation.navigate('PaperImport', { examId });
        },
        onError: showError,
      },
    );
  }

  async function confirmClose() {
    const isConfirmed = await confirm({
      title: t('exams.close.title', { title }),
      message: t(`exams.close.${kind}Message`),
      confirmLabel: t('exams.close.confirm'),
      destructive: true,
    });
    if (isConfirmed)
      closeExam.mutate(id, { onSuccess: () => showMessage(t('exams.close.done')), onError: showError });
  }

  function handleDeleted() {
    showMessage(t('exams.delete.done'));
    navigation.goBack();
  }

  async function confirmDelete() {
    const isConfirmed = await confirm({
      title: t('exams.delete.title', { title }),
      message: t(status === 'draft' ? 'exams.delete.draftMessage' : 'exams.delete.publishedMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) deleteExam.mutate(id, { onSuccess: handleDeleted, onError: showError });
  }

  const items: MenuItem[] = [
    { label: t('common.edit'), icon: 'edit', onPress: onEdit },
    { label: t('common.duplicate'), icon: 'copy', disabled: copyPaperExam.isPending, onPress: duplicateExam },
  ];
  // Closing an exam that has not opened would release its key or paper before anyone has sat it.
  if (exam.isOpen)
    items.push({ label: t('exams.close.action'), icon: 'stop', destructive: true, onPress: confirmClose });
  if (!exam.isLocked)
    items.push({ label: t('common.delete'), icon: 'delete', destructive: true, onPress: confirmDelete });

  return <OverflowMenu items={items} />;
}
