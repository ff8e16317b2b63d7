import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { confirm, showMenu } from '@/components/dialogs/prompts';
import { SummaryPanel } from '@/components/figures';
import { List, type ListRef } from '@/components/List';
import { PageBody } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { useLayout } from '@/hooks/useLayout';
import { useStableCallback } from '@/hooks/useStableCallback';
import { useToday } from '@/hooks/useToday';
import { space } from '@/theme/tokens';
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
  const { gutter, isShort } = useLayout();
  const list = useRef<ListRef<Week>>(null);
  const weeks = useMemo(() => toWeeks(rows), [rows]);
  const markReached = useMarkReached(schoolClass.id);
  const shiftActions = useShiftActions(schoolClass, weeks);

  const now = currentWeek(weeks, today);
  const nowIndex = 'week' in now ? weeks.indexOf(now.week) : weeks.length - 1;
  const [openingIndex] = useState(nowIndex);
  const { total, reached, behind, left } = progressOf(weeks, today);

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

  const summary = (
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
    </>
  );

  return (
    <PageBody
      scroll={false}
      footer={
        <>
          <Button
            label={t`Today`}
            kind="neutral"
            onPress={() => void list.current?.scrollToIndex({ index: nowIndex })}
          />
          <Button label={t`Notebook`} icon="book-open" onPress={() => router.push(`${path}/notebook`)} grow />
          <IconButton
            icon="sliders"
            label={t`Edit plan`}
            color="primary"
            onPress={() => router.push(`${path}/plan-editor`)}
          />
        </>
      }
    >
      {!isShort && <View style={[styles.summary, { paddingHorizontal: gutter }]}>{summary}</View>}
      <List
        ref={list}
        items={weeks}
        keyOf={(week) => String(week.weekNo)}
        initialScrollIndex={openingIndex}
        header={isShort && summary}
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

const styles = StyleSheet.create({ summary: { paddingVertical: space.sm } });
