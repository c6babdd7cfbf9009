import type { ReactElement } from 'react';

import type { AttemptStore } from '../../store/attemptStore';
import { DisplaySettingsSheet } from './DisplaySettingsSheet';
import { NavigatorSheet } from './NavigatorSheet';
import { SubmitDialog } from './SubmitDialog';

export type PlayerOverlay = 'navigator' | 'display' | 'submit';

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
      <DisplaySettingsSheet isVisible={overlay === 'display'} onDismiss={closeOverlay} />
      {overlay === 'submit' && <SubmitDialog store={store} onDismiss={closeOverlay} />}
    </>
  );
}
