import { t } from '@lingui/core/macro';
import { useWrite } from '@/hooks/useWrite';
import { today } from '@/lib/dates';
import { toast } from '@/lib/toast';
import { type Behaviour, logBehaviour } from './repository';

/** Logs it for today, and tells whether that was saved. */
export function useLogBehaviour(): (studentIds: string[], behaviour: Behaviour) => Promise<boolean> {
  const write = useWrite();
  return async (studentIds, { kind, label }) => {
    const saved = await write((db) => logBehaviour(db, studentIds, { kind, label, date: today() }));
    if (saved) toast(t`Logged: ${label}`);
    return saved !== null;
  };
}
