import { useSyncExternalStore } from 'react';
import { useServices } from '@/hooks/useServices';
import { useToday } from '@/hooks/useToday';
import { type Reminder, reminderFor } from './reminder';

export function useReminder(): Reminder | null {
  const { settings } = useServices();
  return reminderFor(useSyncExternalStore(settings.subscribe, settings.get), useToday());
}
