import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { PaperProvider, Portal, Snackbar } from 'react-native-paper';

import { getErrorMessage } from '../../i18n/errorMessages';
import { radius, useTheme } from '../../theme';
import type { Action } from './Button';
import { ConfirmationDialog, type ConfirmOptions } from './ConfirmationDialog';
import { ModalBackground } from './ModalBackground';
import { paperSettings } from './paperSettings';

const SNACKBAR_DURATION_MS = 4000;

type SnackbarControls = {
  showMessage: (text: string, action?: Action) => void;
  showError: (error: unknown) => void;
};
type Confirm = (options: ConfirmOptions) => Promise<boolean>;
type Overlays = SnackbarControls & { confirm: Confirm; setIsTabBarShown: (isShown: boolean) => void };
type ConfirmRequest = { options: ConfirmOptions; resolve: (isConfirmed: boolean) => void };

const OverlayContext = createContext<Overlays | null>(null);

/** Provides the Paper theme, the portal host, and the app's one snackbar and confirmation dialog. */
export function UiProvider({ children }: { children: ReactNode }) {
  const { paperTheme } = useTheme();
  const [message, setMessage] = useState<{ text: string; action?: Action } | null>(null);
  const [confirmRequest, setConfirmRequest] = useState<ConfirmRequest | null>(null);

  const [isTabBarShown, setIsTabBarShown] = useState(false);

  const overlays = useMemo<Overlays>(() => {
    function showMessage(text: string, action?: Action) {
      AccessibilityInfo.announceForAccessibility(text);
      setMessage({ text, action });
    }
    return {
      showMessage,
      setIsTabBarShown,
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
            <ConfirmationDialog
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
                wrapperStyle={isTabBarShown ? styles.aboveFooterAndTabBar : styles.aboveFooter}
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

/** Lifts the snackbar, which would otherwise cover the primary action of a tab's screen. */
export function useRegisterTabBar(isShown: boolean): void {
  const { setIsTabBarShown } = useOverlays();

  useEffect(() => {
    setIsTabBarShown(isShown);
    return () => setIsTabBarShown(false);
  }, [isShown, setIsTabBarShown]);
}

const styles = StyleSheet.create({
  aboveFooter: { bottom: 76 },
  aboveFooterAndTabBar: { bottom: 134 },
  snackbar: { borderRadius: radius.tile },
});
