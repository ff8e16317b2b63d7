import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { useBackupProgress } from './drive/useBackupProgress';
import { type Reminder, reminderFor } from './reminder';

export function useReminder(): Reminder | null {
  const { settings } = useServices();
  const reminder = reminderFor(useSyncExternalStore(settings.subscribe, settings.get), useToday());
  return useBackupProgress() === null ? reminder : null;
}
