import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AttemptStore } from '../../store/attemptStore';
import { BottomSheet, Button } from '../ui';
import { QuestionGrid } from './QuestionGrid';

type Props = {
  store: AttemptStore;
  isVisible: boolean;
  onDismiss: () => void;
  onLeave: () => void;
  onSubmit: () => void;
};

export function NavigatorSheet({ store, isVisible, onDismiss, onLeave, onSubmit }: Props): ReactElement {
  const { t } = useTranslation();

  function selectQuestion(questionIndex: number) {
    store.getState().showQuestion(questionIndex);
    onDismiss();
  }

  return (
    <BottomSheet
      visible={isVisible}
      onClose={onDismiss}
      title={t('player.navigator.title')}
      footer={
        <>
          <Button grow variant="secondary" label={t('player.leave.action')} onPress={onLeave} />
          <Button grow label={t('player.navigator.finish')} onPress={onSubmit} />
        </>
      }
    >
      <QuestionGrid store={store} onSelect={selectQuestion} />
    </BottomSheet>
  );
}
