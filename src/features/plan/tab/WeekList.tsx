import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { confirm, showMenu } from '@/components/dialogs/prompts';
import { SummaryPanel } from '@/components/figures';
import { List } from '@/components/List';
import type { ListRef } from '@/components/useListScrolling';
import { PageBody } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { EstimateNotice } from '../EstimateNotice';
import { currentWeek, toWeeks, type Week } from '../plan';
import { isBehind, progressOf } from '../progress';
import { type ClassPlan, useMarkReached } from '../usePlan';
import { useShiftActions } from '../useShiftActions';
import { weekName } from '../wording';
import { OtherYearNotice } from './OtherYearNotice';
import { type Standing, WeekCard } from './WeekCard';

export function WeekList({ schoolClass, rows }: ClassPlan): ReactElement {
  const path = `/class/${schoolClass.id}` as const;
  const today = useToday();
  const list = useRef<ListRef>(null);
  const weeks = useMemo(() => toWeeks(rows), [rows]);
  const markReached = useMarkReached(schoolClass.id);
  const shiftActions = useShiftActions(schoolClass, weeks);

  const now = currentWeek(weeks, today);
  const nowIndex = 'week' in now ? weeks.indexOf(now.week) : weeks.length - 1;
  const { total, reached, behind, left } = progressOf(weeks, today);

  // The list opens at the current week. Unfolded, it stays beside it, at the week before.
  const [unfoldedAt, setUnfoldedAt] = useState<number>();
  const folded = unfoldedAt === undefined ? nowIndex : 0;
  useEffect(() => {
    if (unfoldedAt) list.current?.scrollToIndex({ index: unfoldedAt - 1, viewPosition: 0.5 });
  }, [unfoldedAt]);

  function showToday(): void {
    setUnfoldedAt(undefined);
    list.current?.scrollToTop();
  }

  function standingOf(week: Week): Standing {
    if ('week' in now && now.week === week) return now.kind;
    return isBehind(week, today) ? 'behind' : undefined;
  }

  async function catchUp(open: Week[]): Promise<void> {
    const count = open.length;
    const title = plural(count, { one: 'Mark # week reached?', other: 'Mark # weeks reached?' });
    if (await confirm({ title, icon: 'check-circle', action: t`Mark reached` }))
      await markReached(
        open.flatMap((week) => week.rows),
        true,
      );
  }

  const assess = useStableCallback(({ weekNo }: Week) => router.push(`${path}/outcome?weekNo=${weekNo}`));
  const openMenu = useStableCallback((week: Week) => {
    const open = weeks.filter((other) => other.weekNo <= week.weekNo && !other.reached);
    return showMenu(weekName(week.weekNo), [
      week.outcomes.length > 0 && {
        label: t`Assess this outcome`,
        icon: 'check-square',
        onPress: () => assess(week),
      },
      {
        label: t`Edit week`,
        icon: 'edit-2',
        onPress: () => router.push(`${path}/plan-week?weekNo=${week.weekNo}`),
      },
      open.length > 1 && {
        label: t`Mark reached up to here`,
        icon: 'check-circle',
        onPress: () => catchUp(open),
      },
      ...shiftActions(week),
    ]);
  });

  const header = (
    <>
      <SummaryPanel
        title={now.kind === 'finished' ? t`Plan finished` : undefined}
        figures={[
          { label: t`Reached`, value: `${reached}/${total}` },
          { label: t`Weeks behind`, value: behind },
          { label: t`Weeks left`, value: left },
        ]}
      >
        <ProgressBar onDark fraction={reached / total} label={t`Progress through the year`} />
      </SummaryPanel>
      <EstimateNotice calendar={schoolClass.year} />
      <OtherYearNotice schoolClass={schoolClass} weeks={weeks} />
      {folded > 0 && (
        <Button
          label={plural(folded, { one: 'Show # earlier week', other: 'Show # earlier weeks' })}
          icon="chevrons-up"
          kind="outlined"
          onPress={() => setUnfoldedAt(nowIndex)}
        />
      )}
    </>
  );

  return (
    <PageBody
      scroll={false}
      footer={
        <>
          <Button label={t`Today`} kind="neutral" onPress={showToday} />
          <Button label={t`Notebook`} icon="book-open" onPress={() => router.push(`${path}/notebook`)} grow />
          <IconButton
            icon="edit"
            label={t`Edit plan`}
            color="primary"
            onPress={() => router.push(`${path}/plan-editor`)}
          />
        </>
      }
    >
      <List
        ref={list}
        items={weeks.slice(folded)}
        keyOf={(week) => String(week.weekNo)}
        initialItemCount={3}
        header={header}
        renderItem={(week) => (
          <WeekCard
            week={week}
            standing={standingOf(week)}
            onReached={markReached}
            onAssess={assess}
            onMenu={openMenu}
          />
        )}
      />
    </PageBody>
  );
}
