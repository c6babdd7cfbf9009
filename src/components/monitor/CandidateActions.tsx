import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndAttempt, useGrantAttempt } from '../../hooks/useExamControls';
import type { MonitoredCandidateDetail } from '../../lib/monitorApi';
import { Button, OverflowMenu, useConfirm, useSnackbar, type MenuItem } from '../ui';
import { AccommodationSheet } from './AccommodationSheet';
import { AddTimeSheet } from './AddTimeSheet';

type Props = { detail: MonitoredCandidateDetail; onOpenResult: (attemptId: string) => void };

/** The likeliest control for the candidate's state as a button, and the others in a menu. */
export function CandidateActions({ detail, onOpenResult }: Props) {
  const { exam, candidate, isKeyReleased, serverTime } = detail;
  const { attempt, displayName: name } = candidate;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const [openSheet, setOpenSheet] = useState<'addTime' | 'accommodation' | null>(null);
  const endAttempt = useEndAttempt();
  const grantAttempt = useGrantAttempt(exam.id);
  const closeSheet = () => setOpenSheet(null);

  async function confirmEnd(attemptId: string) {
    const isConfirmed = await confirm({
      title: t('monitor.end.title', { name }),
      message: t('monitor.end.message'),
      confirmLabel: t('monitor.end.action'),
      destructive: true,
    });
    if (isConfirmed)
      endAttempt.mutate(attemptId, {
        onSuccess: () => showMessage(t('monitor.end.done')),
        onError: showError,
      });
  }

  async function confirmGrant() {
    const isClosed = Date.parse(exam.closesAt) <= Date.parse(serverTime);
    const sentences = [
      t('monitor.grant.message'),
      isKeyReleased && t('monitor.grant.keySeen'),
      isClosed && t('monitor.grant.examClosed'),
    ];
    const isConfirmed = await confirm({
      title: t('monitor.grant.title', { name }),
      message: sentences.filter(Boolean).join(' '),
      confirmLabel: t('monitor.grant.confirm'),
    });
    if (isConfirmed)
      grantAttempt.mutate(candidate.id, {
        onSuccess: () => showMessage(t('monitor.grant.done', { name })),
        onError: showError,
      });
  }

  function listActions(): [MenuItem, ...MenuItem[]] {
    const accommodate: MenuItem = {
      label: t('monitor.accommodation.action'),
      icon: 'settings',
      onPress: () => setOpenSheet('accommodation'),
    };
    const grant: MenuItem = {
      label: t('monitor.grant.action'),
      icon: 'repeat',
      onPress: () => void confirmGrant(),
    };
    if (!attempt) return [accommodate];
    if (attempt.finalizedAt) {
      return [
        { label: t('monitor.viewResult'), icon: 'results', onPress: () => onOpenResult(attempt.id) },
        grant,
        accommodate,
      ];
    }
    return [
      { label: t('monitor.addTime.action'), icon: 'timer', onPress: () => setOpenSheet('addTime') },
      grant,
      accommodate,
      {
        label: t('monitor.end.action'),
        icon: 'stop',
        destructive: true,
        disabled: attempt.state === 'expired',
        onPress: () => void confirmEnd(attempt.id),
      },
    ];
  }

  const [mainAction, ...otherActions] = listActions();

  return (
    <>
      <Button grow {...mainAction} loading={endAttempt.isPending || grantAttempt.isPending} />
      {otherActions.length > 0 && <OverflowMenu items={otherActions} />}
      <AddTimeSheet
        examId={exam.id}
        candidate={candidate}
        visible={openSheet === 'addTime'}
        onClose={closeSheet}
      />
      <AccommodationSheet detail={detail} visible={openSheet === 'accommodation'} onClose={closeSheet} />
    </>
  );
}
