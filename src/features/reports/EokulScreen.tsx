import { t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { pickMany } from '@/components/dialogs/pickers';
import { FieldOpener } from '@/components/fields/Field';
import type { ListRef } from '@/components/useListScrolling';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { SwitchRow } from '@/components/rows';
import { Table } from '@/components/Table';
import { classTitle } from '@/features/classes/classTitle';
import { useStayAwake } from '@/hooks/useStayAwake';
import { idsOf } from '@/lib/collections';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import type { ClassRecord } from './classRecord';
import { entryRows } from './entryRows';
import { EokulRow } from './EokulRow';
import { NoScores } from './NoScores';
import { useClassRecord, useSummary } from './useReport';

function Entry({ record }: { record: ClassRecord }): ReactElement {
  const { periodChoices, summary } = useSummary(record);
  const [picked, setPicked] = useState<string[]>([]);
  const [asMean, setAsMean] = useState(false);
  const [at, setAt] = useState(0);
  const list = useRef<ListRef>(null);
  useStayAwake();

  const chosen = useMemo(() => {
    const matching = summary.items.filter(({ id }) => picked.includes(id));
    return matching.length > 0 ? matching : summary.items.slice(-1);
  }, [summary, picked]);
  const rows = useMemo(() => entryRows(chosen, asMean), [chosen, asMean]);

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
        renderRow={(row, index) => (
          <EokulRow
            row={row}
            index={index}
            isCurrent={index === at}
            isEntered={index < at}
            onSelect={setAt}
          />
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
