import { t } from '@lingui/core/macro';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { pickMany } from '@/components/dialogs/pickers';
import { FieldOpener } from '@/components/fields/Field';
import { layout } from '@/components/layout';
import type { ListRef } from '@/components/useListScrolling';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { SwitchRow } from '@/components/rows';
import { Table } from '@/components/Table';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { classTitle } from '@/features/classes/classTitle';
import { fullName } from '@/features/students/student';
import { StudentName } from '@/features/students/StudentName';
import { useStayAwake } from '@/hooks/useStayAwake';
import { idsOf } from '@/lib/collections';
import { formatDay } from '@/lib/dates';
import { formatNumber } from '@/lib/numbers';
import { dotted } from '@/lib/text';
import { space } from '@/theme/tokens';
import type { ClassRecord } from './classRecord';
import { entryRows } from './entryRows';
import { NoScores } from './NoScores';
import { useClassRecord, useSummary } from './useReport';

function Entry({ record }: { record: ClassRecord }): ReactElement {
  const { periodChoices, summary } = useSummary(record);
  const [picked, setPicked] = useState<string[]>([]);
  const [asMean, setAsMean] = useState(false);
  const [at, setAt] = useState(0);
  const list = useRef<ListRef>(null);
  useStayAwake();

  const matching = summary.items.filter(({ id }) => picked.includes(id));
  const chosen = matching.length > 0 ? matching : summary.items.slice(-1);
  const rows = entryRows(chosen, asMean);

  function moveTo(index: number): void {
    setAt(index);
    list.current?.scrollToIndex({ index, viewPosition: 0.4, animated: true });
  }

  async function choose(): Promise<void> {
    const options = summary.items.map(({ id, title, date }) => ({
      value: id,
      label: title,
      hint: formatDay(date),
    }));
    const ids = await pickMany({
      title: t`Scores`,
      icon: 'hash',
      action: t`Done`,
      options,
      ticked: idsOf(chosen),
    });
    if (!ids) return;
    setPicked(ids);
    setAt(0);
  }

  return (
    <Page
      title={t`e-Okul entry`}
      subtitle={classTitle(record.schoolClass)}
      scroll={false}
      footer={
        <>
          <Button
            label={t`Previous`}
            kind="neutral"
            icon="chevron-up"
            disabled={at === 0}
            onPress={() => moveTo(Math.min(at, rows.length) - 1)}
            grow
          />
          <Button
            label={t`Next student`}
            icon="chevron-down"
            disabled={at >= rows.length - 1}
            onPress={() => moveTo(at + 1)}
            grow
          />
        </>
      }
    >
      <Table
        ref={list}
        items={rows}
        keyOf={({ student }) => student.id}
        head={[t`By school number`, t`Out of 100`]}
        toneOf={(_row, index) => (index === at ? 'warning' : undefined)}
        renderRow={({ student, values }, index) => (
          <Touch
            role="radio"
            aria-checked={index === at}
            aria-label={[fullName(student), student.schoolNo, ...values.map(formatNumber)].join(', ')}
            onPress={() => setAt(index)}
            style={[layout.row, styles.row]}
          >
            <StudentName student={student} position={index + 1} />
            <Text
              variant={values.length > 2 ? 'title' : 'display'}
              color={index < at ? 'muted' : 'navy'}
              style={styles.values}
            >
              {values.map(formatNumber).join('   ')}
            </Text>
          </Touch>
        )}
        header={
          <>
            {periodChoices}
            {chosen.length === 0 ? (
              <NoScores />
            ) : (
              <FieldOpener
                label={t`Scores`}
                text={chosen.map(({ title, date }) => dotted(formatDay(date, 'short'), title)).join('; ')}
                icon="chevron-down"
                onPress={choose}
              />
            )}
            {chosen.length > 1 && (
              <SwitchRow label={t`Show their mean as one score`} checked={asMean} onChange={setAsMean} />
            )}
          </>
        }
      />
    </Page>
  );
}

export function EokulScreen(): ReactElement {
  return (
    <Loaded query={useClassRecord()} as="page">
      {(record) => <Entry record={record} />}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.xs },
  values: { maxWidth: '55%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
