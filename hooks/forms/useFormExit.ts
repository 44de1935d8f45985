import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { goBack } from '../navigation';
import { useAction } from '../useAction';
import { useRequestConfirmation } from '../useConfirm';

/** Asks before unsaved changes are discarded, and stops a form from acting once it is leaving. */
export function useFormExit(hasUnsavedChanges: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useRequestConfirmation();
  const { runAction } = useAction();
  const isLeavingRef = useRef(false);

  async function confirmDiscarding(): Promise<boolean> {
    return requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingRef.current || (await confirmDiscarding())) navigation.dispatch(data.action);
  });

  return {
    /** The form stays tappable during its closing animation, so this ignores taps after `leaveForm`. */
    runFormAction(action: () => Promise<unknown>): void {
      if (!isLeavingRef.current) runAction(action);
    },

    /** Navigates without asking, after the changes are saved. */
    leaveForm(navigate: () => void = goBack): void {
      isLeavingRef.current = true;
      // The user may have closed the form during a slow write.
      if (navigation.isFocused()) navigate();
    },
  };
}
