import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { AttemptStore } from '../../store/attemptStore';
import { AnnouncementBanner } from '../proctoring/AnnouncementBanner';
import { ProctoringSession } from '../proctoring/ProctoringSession';
import { Button, ScreenLayout, useDiscardGuard } from '../ui';
import { CurrentQuestion } from './CurrentQuestion';
import { FinalizedView } from './FinalizedView';
import { PausedView, ResumeButton } from './PausedView';
import { PlayerControls } from './PlayerControls';
import { PlayerFooter } from './PlayerFooter';
import { PlayerOverlays, type PlayerOverlay } from './PlayerOverlays';
import { PlayerProgress } from './PlayerProgress';
import { RetrySubmissionButton, SubmittingView } from './SubmittingView';
import { SupersededView } from './SupersededView';

type Props = {
  store: AttemptStore;
  onLeave: () => void;
  onContinueHere: () => void;
  onShowResult: () => void;
};

/** Subscribes to the phase only. Each part selects its own state, so a change renders only that part. */
export function ExamPlayer({ store, onLeave, onContinueHere, onShowResult }: Props): ReactElement {
  const { t } = useTranslation();
  const { attempt } = store.getState();
  const phase = useStore(store, (state) => state.phase);
  const isAnswering = phase === 'answering';
  const [overlay, setOverlay] = useState<PlayerOverlay | null>(null);

  useDiscardGuard(isAnswering, {
    title: t('player.leave.title'),
    message: t('player.leave.message'),
    confirmLabel: t('player.leave.confirm'),
    cancelLabel: t('player.keepWorking'),
  });

  function openOverlay(nextOverlay: PlayerOverlay) {
    Keyboard.dismiss();
    setOverlay(nextOverlay);
  }

  const { content, footer } = {
    answering: {
      content: <CurrentQuestion store={store} />,
      footer: (
        <PlayerFooter
          store={store}
          onOpenNavigator={() => openOverlay('navigator')}
          onSubmit={() => openOverlay('submit')}
        />
      ),
    },
    paused: { content: <PausedView store={store} />, footer: <ResumeButton store={store} /> },
    submitting: {
      content: <SubmittingView store={store} />,
      footer: <RetrySubmissionButton store={store} />,
    },
    superseded: {
      content: <SupersededView store={store} />,
      footer: <Button grow label={t('player.superseded.continueHere')} onPress={onContinueHere} />,
    },
    finalized: {
      content: <FinalizedView store={store} onShowResult={onShowResult} />,
      footer: <Button grow label={t('player.seeResult')} onPress={onShowResult} />,
    },
  }[phase];

  return (
    <ScreenLayout
      hideOfflineNotice
      scroll={!isAnswering}
      onBack={isAnswering ? null : undefined}
      headerTitle={attempt.examTitle}
      headerRight={isAnswering && <PlayerControls store={store} />}
      belowHeader={
        <>
          {isAnswering && <PlayerProgress store={store} />}
          <ProctoringSession attemptId={attempt.id} isProctored={attempt.proctored} isActive={isAnswering} />
          {phase !== 'finalized' && <AnnouncementBanner attemptId={attempt.id} />}
        </>
      }
      footer={footer}
    >
      {content}
      {isAnswering && (
        <PlayerOverlays store={store} overlay={overlay} onChange={setOverlay} onLeave={onLeave} />
      )}
    </ScreenLayout>
  );
}
