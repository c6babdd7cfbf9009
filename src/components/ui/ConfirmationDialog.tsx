import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { radius, spacing } from '../../theme';
import { Button } from './Button';
import { Stack } from './Layout';
import { useRegisterModal } from './ModalBackground';
import { Text } from './Text';

export type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type Props = ConfirmOptions & { visible: boolean; onConfirm: () => void; onCancel: () => void };

export function ConfirmationDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
  onConfirm,
  onCancel,
}: Props) {
  const { t } = useTranslation();
  useRegisterModal(visible);
  // Portals stack in mount order, so mounting on demand places the dialog above an open sheet.
  if (!visible) return null;

  return (
    <Portal>
      <Dialog visible onDismiss={onCancel} style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.scroller}
          contentContainerStyle={styles.content}
        >
          <Text variant="heading">{title}</Text>
          {message ? <Text color="textSecondary">{message}</Text> : null}
          <Stack gap="sm" style={styles.actions}>
            <Button label={confirmLabel} variant={destructive ? 'danger' : 'primary'} onPress={onConfirm} />
            <Button label={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
          </Stack>
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', borderRadius: radius.sheet },
  scroller: { flexGrow: 0, marginTop: 0 },
  content: { gap: spacing.sm, padding: spacing.xl },
  actions: { marginTop: spacing.md },
});
