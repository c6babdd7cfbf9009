import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { Button, useConfirm, useSnackbar } from '../ui';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'compact'>;

export function SignOutButton(props: Props) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { showError } = useSnackbar();
  const countUnsentItems = useSession((state) => state.countUnsentItems);
  const signOut = useSession((state) => state.signOut);

  const confirmSignOut = useMutation({
    async mutationFn() {
      const count = await countUnsentItems();
      const isConfirmed = await confirm({
        title: t(count > 0 ? 'auth.signOut.unsentTitle' : 'auth.signOut.title'),
        message: count > 0 ? t('auth.signOut.unsentMessage', { count }) : t('auth.signOut.message'),
        confirmLabel: t(count > 0 ? 'auth.signOut.unsentAction' : 'auth.signOut.action'),
        destructive: count > 0,
      });
      if (isConfirmed) await signOut();
    },
    onError: showError,
  });

  return (
    <Button
      icon="signOut"
      label={t('auth.signOut.action')}
      onPress={() => confirmSignOut.mutate()}
      {...props}
    />
  );
}
