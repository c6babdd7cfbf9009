import type { ReactElement } from 'react';

import type { AttemptStore } from '../../store/attemptStore';
import { NavigatorSheet } from './NavigatorSheet';
import { SubmitDialog } from './SubmitDialog';

export type PlayerOverlay = 'navigator' | 'submit';

type Props = {
  store: AttemptStore;
  overlay: PlayerOverlay | null;
  onChange: (overlay: PlayerOverlay | null) => void;
  onLeave: () => void;
};

export function PlayerOverlays({ store, overlay, onChange, onLeave }: Props): ReactElement {
  const closeOverlay = () => onChange(null);

  function leaveExam() {
    closeOverlay();
    onLeave();
  }

  return (
    <>
      <NavigatorSheet
        store={store}
        isVisible={overlay === 'navigator'}
        onDismiss={closeOverlay}
        onLeave={leaveExam}
        onSubmit={() => onChange('submit')}
      />
      {overlay === 'submit' && <SubmitDialog store={store} onDismiss={closeOverlay} />}
    </>
  );
}
