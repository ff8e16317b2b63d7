import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card, cardStyles } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { List } from '@/components/List';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { LIMITS } from '@/config/limits';
import { classTitle } from '@/features/classes/classTitle';
import { useClassId } from '@/features/classes/useClass';
import { dotted } from '@/lib/text';
import { space } from '@/theme/tokens';
import { EmptyPlan } from '../EmptyPlan';
import { toWeeks, type Week } from '../plan';
import { useChangePlan } from '../useChangePlan';
import { useCopyPlan } from '../useCopyPlan';
import { type ClassPlan, usePlan } from '../usePlan';
import { WeekText } from '../WeekText';
import { weekDates, weekName } from '../wording';

function WeekRow({ week, classId }: { week: Week; classId: string }): ReactElement {
  const heading = [weekName(week.weekNo), weekDates(week)];
  return (
    <Touch
      aria-label={[...heading, week.topic].filter(Boolean).join(', ')}
      onPress={() => router.push(`/class/${classId}/plan-week?weekNo=${week.weekNo}`)}
      style={[cardStyles.card, layout.row, styles.row]}
    >
      <View style={[layout.fill, layout.tightStack]}>
        <Text variant="strong" color="navy">
          {dotted(...heading)}
        </Text>
        <WeekText week={week} lines={2} />
      </View>
      <Icon name="chevron-right" />
    </Touch>
  );
}

function PlanEditor({ schoolClass, rows }: ClassPlan): ReactElement {
  const { id: classId, schoolYear } = schoolClass;
  const copyPlan = useCopyPlan(classId);
  const changePlan = useChangePlan(classId);
  const weeks = toWeeks(rows);
  const count = weeks.length;

  const clear = (): Promise<boolean> =>
    changePlan(() => [], {
      title: t`Delete the whole plan?`,
      message: t`All its weeks go with it. This cannot be undone.`,
      tone: 'danger',
      icon: 'trash-2',
      action: t`Delete`,
    });

  if (count === 0)
    return (
      <Page title={t`Annual plan`} subtitle={classTitle(schoolClass)}>
        <EmptyPlan classId={classId} />
      </Page>
    );

  return (
    <Page
      title={t`Annual plan`}
      subtitle={dotted(classTitle(schoolClass), plural(count, { one: '# week', other: '# weeks' }))}
      actions={<IconButton icon="trash-2" label={t`Delete plan`} color="danger" onPress={clear} />}
      scroll={false}
      footer={
        <Button
          label={t`Add a week`}
          icon="plus"
          disabled={count >= LIMITS.planWeeks}
          onPress={() => router.push(`/class/${classId}/plan-week`)}
          grow
        />
      }
    >
      <List
        items={weeks}
        keyOf={(week) => String(week.weekNo)}
        initialItemCount={4}
        header={
          <Card style={styles.tools}>
            <LinkRow
              icon="upload"
              label={t`Import a plan`}
              onPress={() => router.push(`/class/${classId}/plan-import?source=file`)}
            />
            <LinkRow icon="copy" label={t`Copy to other classes`} onPress={copyPlan} />
            <LinkRow
              icon="calendar"
              label={t`School calendar`}
              onPress={() => router.push(`/settings/calendar?year=${schoolYear}`)}
            />
          </Card>
        }
        renderItem={(week) => <WeekRow week={week} classId={classId} />}
      />
    </Page>
  );
}

export function PlanEditorScreen(): ReactElement {
  return (
    <Loaded query={usePlan(useClassId())} as="page">
      {(plan) => <PlanEditor {...plan} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: space.sm },
  tools: { gap: 0, paddingVertical: space.xs },
});
