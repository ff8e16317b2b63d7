import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Chip } from '@/components/fields/Choices';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { currentWeek, lastReached, outcomeLabel, type PlanRow, toWeeks } from '@/features/plan/plan';
import { setReached } from '@/features/plan/repository';
import { useWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import { type Day, formatDay, formatRange } from '@/lib/dates';
import { dotted } from '@/lib/text';

interface Props {
  classId: string;
  plan: PlanRow[];
  today: Day;
}

/** What goes into the paper class register, in large type. */
export const WeekPanel = memo(function WeekPanel({ classId, plan, today }: Props): ReactElement {
  const write = useWrite();
  const [offset, setOffset] = useState(0);
  const weeks = toWeeks(plan);
  const current = currentWeek(weeks, today);
  const home = 'week' in current ? weeks.indexOf(current.week) : weeks.length - 1;
  const index = Math.max(0, Math.min(weeks.length - 1, home + offset));
  const week = weeks[index];

  if (!week) {
    return (
      <Card>
        <LinkRow
          icon="calendar"
          label={t`Add your annual plan`}
          hint={t`Each week's topic and outcome will then show here.`}
          onPress={() => router.push(`/class/${classId}/plan`)}
        />
      </Card>
    );
  }

  const { weekNo, unit, topic, outcomes, reached, rows } = week;
  const last = lastReached(plan);
  const status = { current: t`this week`, next: t`next`, finished: t`Plan finished`, empty: '' }[
    current.kind
  ];
  const toggle = (): unknown =>
    write(async (db) =>
      setReached(db, idsOf(rows.filter((row) => row.reached === reached)), reached ? null : today),
    );

  return (
    <Card>
      <View style={layout.tightRow}>
        <IconButton
          icon="chevron-left"
          label={t`Previous week`}
          color="primary"
          disabled={index === 0}
          onPress={() => setOffset(index - home - 1)}
        />
        <View style={layout.fill}>
          <Text variant="heading" color="primary" role="heading" style={layout.centredText}>
            {dotted(t`Week ${weekNo}`, index === home && status)}
          </Text>
          <Text variant="caption" color="muted" style={layout.centredText}>
            {formatRange({ start: week.startDate, end: week.endDate })}
          </Text>
        </View>
        {index !== home && <Button label={t`Today`} kind="plain" onPress={() => setOffset(0)} />}
        <IconButton
          icon="chevron-right"
          label={t`Next week`}
          color="primary"
          disabled={index === weeks.length - 1}
          onPress={() => setOffset(index - home + 1)}
        />
      </View>
      <View>
        {!!unit && (
          <Text variant="heading" color="secondary">
            {unit}
          </Text>
        )}
        {!!topic && (
          <Text variant="title" selectable>
            {topic}
          </Text>
        )}
      </View>
      {outcomes.map(({ id, outcomeCode, outcomeText }) => (
        <Text key={id} variant="lead" selectable>
          {!!outcomeCode && <Text variant="section" color="navy">{`${outcomeCode} `}</Text>}
          {outcomeText}
        </Text>
      ))}
      {outcomes.length === 0 && <Text color="muted">{t`This week has no outcome.`}</Text>}
      <View style={layout.wrap}>
        <Chip
          role="checkbox"
          label={reached ? t`Reached` : t`Mark reached`}
          icon={reached ? 'check-circle' : 'circle'}
          tone="success"
          selected={reached}
          onPress={toggle}
        />
        {outcomes.length > 0 && (
          <Chip
            role="button"
            label={t`Assess this outcome`}
            icon="check-square"
            selected
            onPress={() => router.push(`/class/${classId}/outcome?weekNo=${weekNo}`)}
          />
        )}
      </View>
      {last?.reachedOn && (
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
        >{`${t`Last reached`} (${formatDay(last.reachedOn, 'short')}): ${outcomeLabel(last) || last.topic || last.unit}`}</Text>
      )}
    </Card>
  );
});
