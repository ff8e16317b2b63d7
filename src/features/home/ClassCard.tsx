import { plural, t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FigureTiles } from '@/components/figures';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { classTitle } from '@/features/classes/classTitle';
import { gradeName } from '@/features/classes/grades';
import { space } from '@/theme/tokens';
import type { HomeClass } from './home';
import { weekLine } from './weekLine';

export const ClassCard = memo(function ClassCard({ schoolClass }: { schoolClass: HomeClass }): ReactElement {
  const { id, name, subject, gradeLevel, students: count, scales, tasks, current } = schoolClass;
  const title = classTitle(schoolClass);
  const { heading, text } = weekLine(current);
  const open = (screen: string) => () => router.push(`/class/${id}/${screen}`);
  const spoken = [title, plural(count, { one: '# student', other: '# students' }), heading, text]
    .filter(Boolean)
    .join(', ');

  return (
    <Card style={layout.fill}>
      <Touch
        aria-label={spoken}
        onPress={open('students')}
        onLongPress={open('notebook')}
        style={styles.body}
      >
        <View style={styles.title}>
          <Text variant="section" style={layout.shrink}>
            {name}
          </Text>
          <Badge label={subject || gradeName(gradeLevel)} />
        </View>
        <Text variant="small" color="secondary" numberOfLines={2} style={layout.grow}>
          {!!heading && <Text variant="label" color="primary">{`${heading}  `}</Text>}
          {text}
        </Text>
        <FigureTiles
          figures={[
            { label: t`Students`, value: count },
            { label: t`Scales`, value: scales },
            { label: t`Tasks`, value: tasks },
          ]}
        />
      </Touch>
      <View style={layout.wrap}>
        <Button
          label={t`Assess`}
          spokenLabel={`${t`Assess`}: ${title}`}
          icon="check-square"
          onPress={open('assess')}
          grow
        />
        <Button
          label={t`Notebook`}
          spokenLabel={`${t`Notebook`}: ${title}`}
          icon="book-open"
          kind="outlined"
          onPress={open('notebook')}
          grow
        />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.sm },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
