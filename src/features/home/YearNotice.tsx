import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { confirm } from '@/components/dialogs/prompts';
import { Notice } from '@/components/Notice';
import { yearOfDay } from '@/features/schoolYear/calendar';
import { activateYear } from '@/features/schoolYear/repository';
import { useWrite } from '@/hooks/useWrite';
import type { Day } from '@/lib/dates';
import type { Home } from './home';

/** Says so when the year shown is not the active one, or when the active one is over. */
export function YearNotice({
  home: { year, activeYear },
  today,
  onBack,
}: {
  home: Home;
  today: Day;
  onBack: () => void;
}): ReactElement | null {
  const write = useWrite();
  const { name } = year;

  async function activate(): Promise<void> {
    const sure = await confirm({
      title: t`Make ${name} the active year?`,
      message: t`Home, the timetable and new classes follow the active year. No record changes.`,
      icon: 'archive',
      action: t`Make active`,
    });
    if (sure && (await write((db) => activateYear(db, name)))) onBack();
  }

  if (!year.active) {
    return (
      <Notice
        tone="warning"
        icon="archive"
        title={name < activeYear ? t`${name} is archived` : t`${name} has not started`}
      >
        <Button label={t`Make active`} kind="neutral" onPress={() => void activate()} grow />
        <Button label={t`Back to the active year`} onPress={onBack} grow />
      </Notice>
    );
  }
  if (yearOfDay(today) <= name) return null;
  return (
    <Notice
      icon="sunrise"
      title={t`${name} is over`}
      message={t`Archive it and carry your classes into the new year.`}
    >
      <Button label={t`New school year`} onPress={() => router.push('/new-year')} grow />
    </Notice>
  );
}
