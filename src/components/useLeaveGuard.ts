import { t } from '@lingui/core/macro';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { goBack } from '@/lib/navigation';
import { confirm } from './dialogs/prompts';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: t`Discard your changes?`,
    message: t`They have not been saved.`,
    tone: 'danger',
    action: t`Discard`,
  });
}

/** Asks before a screen with unsaved changes is left. After saving, leave through the function that it returns. */
export function useLeaveGuard(hasChanges: boolean): (navigate?: () => void) => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return (navigate = goBack) => {
    isSaved.current = true;
    navigate();
  };
}
