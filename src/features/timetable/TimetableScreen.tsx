import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Chip, Choices } from '@/components/fields/Choices';
import { layout } from '@/components/layout';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { LIMITS } from '@/config/limits';
import { classTitle } from '@/features/classes/classTitle';
import { listClasses, type SchoolClass } from '@/features/classes/repository';
import { getActiveYear } from '@/features/schoolYear/repository';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { idsOf, range } from '@/lib/collections';
import { addDays, formatDay, mondayOf, today } from '@/lib/dates';
import { colors, radius } from '@/theme/tokens';
import { listTimetable, type TimetableEntry, toggleSlot } from './repository';

const DAYS = { weekdays: [1, 2, 3, 4, 5], weekend: [6, 7] };

interface GridProps {
  classes: SchoolClass[];
  entries: TimetableEntry[];
  classId: string;
}

function WeekGrid({ classes, entries, classId }: GridProps): ReactElement {
  const write = useWrite();
  const [part, setPart] = useState<keyof typeof DAYS>('weekdays');
  const days = DAYS[part].map((weekday) => {
    const day = addDays(mondayOf(today()), weekday - 1);
    return { weekday, name: formatDay(day, 'weekday'), shortName: formatDay(day, 'shortWeekday') };
  });

  function renderSlot({ weekday, name }: (typeof days)[number], period: number): ReactElement {
    const holderId = entries.find((entry) => entry.weekday === weekday && entry.period === period)?.classId;
    const holder = classes.find(({ id }) => id === holderId);
    const color = holderId === classId ? 'onDark' : 'navy';
    return (
      <Touch
        key={weekday}
        aria-label={`${name}, ${t`Lesson ${period}`}, ${holder ? classTitle(holder) : t`free`}`}
        onPress={() => write((db) => toggleSlot(db, idsOf(classes), { classId, weekday, period }))}
        style={[styles.slot, holder && styles.taken, holderId === classId && styles.own]}
      >
        {holder && (
          <Text variant="tag" color={color} numberOfLines={1}>
            {holder.name}
          </Text>
        )}
        {!!holder?.subject && (
          <Text variant="fine" color={color} numberOfLines={1}>
            {holder.subject.slice(0, 3)}
          </Text>
        )}
      </Touch>
    );
  }

  return (
    <>
      <Choices
        label={t`Days`}
        hideLabel
        value={part}
        onChange={setPart}
        options={[
          { value: 'weekdays', label: t`Weekdays` },
          { value: 'weekend', label: t`Weekend` },
        ]}
      />
      <View style={styles.grid}>
        <View style={styles.row}>
          <View style={styles.period} />
          {days.map(({ shortName }) => (
            <Text key={shortName} variant="label" color="secondary" style={[layout.fill, layout.centredText]}>
              {shortName}
            </Text>
          ))}
        </View>
        {range(1, LIMITS.periodsPerDay).map((period) => (
          <View key={period} style={styles.row}>
            <Text variant="label" color="secondary" style={styles.period}>
              {period}
            </Text>
            {days.map((day) => renderSlot(day, period))}
          </View>
        ))}
      </View>
    </>
  );
}

export function TimetableScreen(): ReactElement {
  const [picked, setPicked] = useState<string>();
  const query = useRead(['timetable'], async (db) => {
    const classes = await listClasses(db, (await getActiveYear(db)).name);
    return { classes, entries: await listTimetable(db, idsOf(classes)) };
  });
  const classId = picked ?? query.data?.classes[0]?.id;

  return (
    <Page
      title={t`Timetable`}
      subtitle={t`Pick a class, then tap its lessons`}
      footer={
        classId && (
          <ScrollView horizontal role="radiogroup" aria-label={t`Classes`} contentContainerStyle={layout.row}>
            {query.data?.classes.map((entry) => (
              <Chip
                key={entry.id}
                label={classTitle(entry)}
                selected={entry.id === classId}
                onPress={() => setPicked(entry.id)}
              />
            ))}
          </ScrollView>
        )
      }
    >
      <Loaded query={query}>
        {(data) =>
          classId ? (
            <WeekGrid {...data} classId={classId} />
          ) : (
            <EmptyState
              icon="clock"
              title={t`Add your first class`}
              message={t`With a timetable, Home shows each day's lessons.`}
            >
              <Button label={t`New class`} icon="plus" onPress={() => router.push('/class/new')} />
            </EmptyState>
          )
        }
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 3 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  period: { width: 22 },
  slot: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: 2,
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
  taken: { backgroundColor: colors.tint },
  own: { borderColor: colors.primary, backgroundColor: colors.primary },
});
