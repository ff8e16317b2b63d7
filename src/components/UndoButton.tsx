import { t } from '@lingui/core/macro';
import { memo, type ReactElement, useSyncExternalStore } from 'react';
import type { UndoHistory } from '@/hooks/useUndo';
import { Button, IconButton } from './Button';

export const UndoButton = memo(function UndoButton({
  history,
  compact,
}: {
  history: UndoHistory;
  compact?: boolean;
}): ReactElement {
  const isEmpty = useSyncExternalStore(history.steps.subscribe, () => history.steps.get().length === 0);
  const props = {
    label: t`Undo`,
    icon: 'rotate-ccw',
    disabled: isEmpty,
    onPress: () => void history.undo(),
  } as const;
  return compact ? <IconButton {...props} color="primary" /> : <Button {...props} kind="outlined" grow />;
});
