import { createContext, useContext, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { PaperProvider, Portal, Snackbar } from 'react-native-paper';

import { getErrorMessage } from '../../i18n/errorMessages';
import { radius, useTheme } from '../../theme';
import type { Action } from './Button';
import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';
import { ModalBackground } from './ModalBackground';
import { paperSettings } from './paperSettings';

const SNACKBAR_DURATION_MS = 4000;

type SnackbarControls = {
  showMessage: (text: string, action?: Action) => void;
  showError: (error: unknown) => void;
};
type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type Overlays = SnackbarControls & { confirm: Confirm };
type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const OverlayContext = createContext<Overlays | null>(null);

/** Provides the Paper theme, the portal host, and the app's one snackbar and confirmation dialog. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { paperTheme } = useTheme();
  const [message, setMessage] = useState<{ text: string; action?: Action } | null>(null);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);

  const overlays = useMemo<Overlays>(() => {
    function showMessage(text: string, action?: Action) {
      AccessibilityInfo.announceForAccessibility(text);
      setMessage({ text, action });
    }
    return {
      showMessage,
      showError: (error) => showMessage(getErrorMessage(error)),
      confirm(options) {
        Keyboard.dismiss();
        return new Promise((resolve) => setConfirmRequest({ options, resolve }));
      },
    };
  }, []);

  function settleConfirmRequest(isConfirmed: boolean) {
    confirmRequest?.resolve(isConfirmed);
    setConfirmRequest(null);
  }

  return (
    <OverlayContext value={overlays}>
      <PaperProvider theme={paperTheme} settings={paperSettings}>
        <ModalBackground>
          {children}
          {confirmRequest && (
            <ConfirmDialog
              visible
              {...confirmRequest.options}
              onConfirm={() => settleConfirmRequest(true)}
              onCancel={() => settleConfirmRequest(false)}
            />
          )}
        </ModalBackground>
        {message && (
          <Portal key={message.text}>
            <KeyboardStickyView pointerEvents="box-none" style={StyleSheet.absoluteFill}>
              <Snackbar
                visible
                duration={SNACKBAR_DURATION_MS}
                onDismiss={() => setMessage(null)}
                action={message.action && { label: message.action.label, onPress: message.action.onPress }}
                wrapperStyle={styles.snackbarWrapper}
                style={styles.snackbar}
              >
                {message.text}
              </Snackbar>
            </KeyboardStickyView>
          </Portal>
        )}
      </PaperProvider>
    </OverlayContext>
  );
}

function useOverlays(): Overlays {
  const overlays = useContext(OverlayContext);
  if (!overlays) throw new Error('useSnackbar and useConfirm require an ancestor UiProvider');
  return overlays;
}

export function useSnackbar(): SnackbarControls {
  return useOverlays();
}

export function useConfirm(): Confirm {
  return useOverlays().confirm;
}

const styles = StyleSheet.create({
  // Clears a screen's footer or the tab bar.
  snackbarWrapper: { bottom: 76 },
  snackbar: { borderRadius: radius.tile },
});
