import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Notice } from '@/components/Notice';
import { Touch } from '@/components/Touch';
import { useReminder } from './useReminder';

/** Home's band, which leads to the Backup screen. */
export function BackupReminder(): ReactElement | null {
  const reminder = useReminder();
  if (!reminder) return null;
  return (
    <Touch
      aria-label={`${reminder.title}, ${reminder.message}`}
      onPress={() => router.push('/settings/backup')}
    >
      <Notice {...reminder} />
    </Touch>
  );
}
