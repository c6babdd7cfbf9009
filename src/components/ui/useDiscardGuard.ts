import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConfirmOptions } from './ConfirmationDialog';
import { useConfirm } from './UiProvider';

type DiscardGuard = { leaveWithoutPrompt: (navigate: () => void) => void };

/** While `isDirty`, asks before the screen is removed by the back button, the swipe or Android's back. */
export function useDiscardGuard(isDirty: boolean, options?: ConfirmOptions): DiscardGuard {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isPromptSuppressed = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isPromptSuppressed.current ||
      (await confirm(
        options ?? {
          title: t('common.discardChanges.title'),
          message: t('common.discardChanges.message'),
          confirmLabel: t('common.discard'),
          cancelLabel: t('common.discardChanges.keepEditing'),
          destructive: true,
        },
      ));
    if (shouldLeave) navigation.dispatch(data.action);
  });

  return {
    leaveWithoutPrompt(navigate) {
      isPromptSuppressed.current = true;
      navigate();
    },
  };
}
