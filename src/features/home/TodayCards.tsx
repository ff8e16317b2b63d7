import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { LinkRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { classTitle } from '@/features/classes/classTitle';
import { type Day, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { colors, radius, space } from '@/theme/tokens';
import type { Home } from './home';
import { weekLine } from './weekLine';

export function LessonsCard({ lessons }: Pick<Home, 'lessons'>): ReactElement {
  return (
    <Card title={t`Today's lessons`}>
      {lessons.map(({ schoolClass, periods }) => {
        const [title, period, { text }] = [
          classTitle(schoolClass),
          periods.join(', '),
          weekLine(schoolClass.current),
        ];
        return (
          <Touch
            key={schoolClass.id}
            aria-label={`${t`Lesson ${period}`}: ${title}, ${text}`}
            onPress={() => router.push(`/class/${schoolClass.id}/notebook`)}
            style={layout.row}
          >
            <Text variant="strong" color="primary" style={styles.period}>
              {period}
            </Text>
            <View style={layout.fill}>
              <Text variant="strong">{title}</Text>
              <Text variant="caption" color="muted" numberOfLines={2}>
                {text}
              </Text>
            </View>
            <Icon name="book-open" color={colors.primary} />
          </Touch>
        );
      })}
    </Card>
  );
}

const FIRST_SHOWN = 2;

export function DueTasksCard({ dueTasks, today }: Pick<Home, 'dueTasks'> & { today: Day }): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const count = dueTasks.length;
  return (
    <Card
      title={t`Tasks due`}
      aside={
        !showsAll &&
        count > FIRST_SHOWN && (
          <Button label={t`All ${count}`} kind="plain" onPress={() => setShowsAll(true)} />
        )
      }
    >
      {dueTasks.slice(0, showsAll ? count : FIRST_SHOWN).map(({ id, title, dueOn, waiting, schoolClass }) => (
        <LinkRow
          key={id}
          icon="clipboard"
          tone={dueOn < today ? 'warning' : 'primary'}
          label={title}
          hint={dotted(
            classTitle(schoolClass),
            formatDay(dueOn, 'short'),
            dueOn < today ? t`${waiting} late` : t`${waiting} to come`,
          )}
          onPress={() => router.push(`/task/${id}`)}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  period: {
    minWidth: 44,
    maxWidth: 76,
    paddingVertical: space.sm,
    paddingHorizontal: 6,
    borderRadius: radius.control,
    overflow: 'hidden',
    textAlign: 'center',
    backgroundColor: colors.wash,
  },
});
