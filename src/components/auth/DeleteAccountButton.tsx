import { useTranslation } from 'react-i18next';

import { useDeleteAccount } from '../../hooks/useAccount';
import { useSession } from '../../hooks/useSession';
import { Button, useConfirm, useSnackbar } from '../ui';

export function DeleteAccountButton() {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showMessage, showError } = useSnackbar();
  const countUnsentItems = useSession((state) => state.countUnsentItems);
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion() {
    const paragraphs: string[] = [t('auth.deleteAccount.message')];
    if ((await countUnsentItems()) > 0) paragraphs.push(t('auth.deleteAccount.unsent'));
    const isConfirmed = await confirm({
      title: t('auth.deleteAccount.title'),
      message: paragraphs.join('\n\n'),
      confirmLabel: t('auth.deleteAccount.confirm'),
      destructive: true,
    });
    if (!isConfirmed) return;
    // Success unmounts this button, so the callbacks of `mutate` would not run.
    await deleteAccount.mutateAsync();
    showMessage(t('auth.deleteAccount.done'));
  }

  return (
    <Button
      variant="text"
      label={t('auth.deleteAccount.action')}
      loading={deleteAccount.isPending}
      onPress={() => confirmDeletion().catch(showError)}
    />
  );
}
