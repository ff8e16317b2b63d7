import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Columns } from '@/components/Columns';
import { SummaryPanel } from '@/components/figures';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { PageBody, PageFrame } from '@/components/Page';
import { BackupReminder } from '@/features/backup/BackupReminder';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { sum } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { colors, radius } from '@/theme/tokens';
import { ClassList } from './ClassList';
import { FirstRun } from './FirstRun';
import { type Home, loadHome } from './home';
import { HomeBar } from './HomeBar';
import { HomeHeader } from './HomeHeader';
import { DueTasksCard, LessonsCard } from './TodayCards';
import { YearNotice } from './YearNotice';

function Overview({
  home: { year, classes, children, lessons, dueTasks },
  today,
}: {
  home: Home;
  today: Day;
}): ReactElement {
  const figures = [
    { label: t`Classes`, value: classes.length },
    { label: t`Students`, value: children },
    { label: t`Tasks`, value: sum(classes.map(({ tasks }) => tasks)) },
  ];
  return (
    <>
      <SummaryPanel figures={figures}>
        <View style={layout.wrap}>
          {year.active && (
            <Button label={t`Import list`} kind="onDark" onPress={() => router.push('/import')} grow />
          )}
          <Button
            label={t`Export the term`}
            kind="onDark"
            onPress={() => router.push(`/export-term?year=${year.name}`)}
            grow
          />
        </View>
      </SummaryPanel>
      {lessons.length + dueTasks.length > 0 && (
        <Columns minWidth={340} most={2}>
          {lessons.length > 0 && <LessonsCard lessons={lessons} />}
          {dueTasks.length > 0 && <DueTasksCard dueTasks={dueTasks} today={today} />}
        </Columns>
      )}
    </>
  );
}

export function HomeScreen(): ReactElement {
  const today = useToday();
  const [year, setYear] = useState<string>();
  const query = useRead(['home', year, today], (db) => loadHome(db, year, today));

  return (
    <PageFrame>
      <View style={[styles.circle, styles.upper]} />
      <View style={[styles.circle, styles.lower]} />
      <Loaded query={query} as="body">
        {(home) => (
          <PageBody scroll={false}>
            <ClassList
              home={home}
              today={today}
              header={
                <>
                  <HomeHeader home={home} today={today} onYear={setYear} />
                  <YearNotice home={home} today={today} onBack={() => setYear(undefined)} />
                  <BackupReminder />
                  {home.classes.length === 0 ? <FirstRun /> : <Overview home={home} today={today} />}
                </>
              }
            />
            <HomeBar year={home.year.name} />
          </PageBody>
        )}
      </Loaded>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderRadius: radius.round },
  upper: { width: 240, height: 240, top: -100, right: -80, backgroundColor: colors.tint, opacity: 0.7 },
  lower: { width: 180, height: 180, top: 150, left: -110, backgroundColor: colors.teal, opacity: 0.16 },
});
