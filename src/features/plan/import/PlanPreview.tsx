import { plural, t } from '@lingui/core/macro';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Select } from '@/components/fields/Select';
import { SummaryPanel } from '@/components/figures';
import { List } from '@/components/List';
import type { ListRef } from '@/components/useListScrolling';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { SwitchRow } from '@/components/rows';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { classTitle } from '@/features/classes/classTitle';
import { dotted } from '@/lib/text';
import { EstimateNotice } from '../EstimateNotice';
import { outcomeKey } from '../plan';
import { countJoined } from '../schedule';
import type { ClassPlan } from '../usePlan';
import { describeJoined } from '../wording';
import { type DraftWeek, finalWeeks, type PlanDraft, previewWeeks } from './draft';
import { PreviewRow } from './PreviewRow';
import { useImportPlan } from './useImportPlan';

interface Props {
  plan: ClassPlan;
  fileName: string;
  /** At least one. */
  found: PlanDraft[];
}

export function PlanPreview({ plan: { schoolClass, rows }, fileName, found }: Props): ReactElement {
  const [drafts, setDrafts] = useState(found);
  const [chosen, setChosen] = useState(
    Math.max(
      0,
      found.findIndex(({ grade }) => grade === schoolClass.gradeLevel),
    ),
  );
  const [redates, setRedates] = useState(true);
  const list = useRef<ListRef>(null);
  const leave = useLeaveGuard(drafts !== found);
  const importPlan = useImportPlan(schoolClass);

  const draft = drafts[chosen] as PlanDraft;
  const { grade } = draft;
  const [year, planYear] = [schoolClass.schoolYear, draft.calendar.name];
  const calendar = redates ? schoolClass.year : draft.calendar;
  const preview = useMemo(() => previewWeeks(draft, calendar), [draft, calendar]);
  const weeks = useMemo(() => finalWeeks(preview), [preview]);
  const count = weeks.length;
  const red = preview.filter((week) => week.problem).length;
  const joined = countJoined(preview.flatMap((week) => week.slot ?? []));

  const change = (changed: DraftWeek[]): void =>
    setDrafts(drafts.map((other) => (other === draft ? { ...draft, weeks: changed } : other)));
  const showRedRow = (): void =>
    list.current?.scrollToIndex({ index: preview.findIndex((week) => week.problem) });

  async function confirmImport(): Promise<void> {
    if (await importPlan({ drafts, selected: draft, calendar })) leave();
  }

  const header = (
    <>
      {drafts.length > 1 && (
        <Select
          label={t({ message: 'Sheet', context: 'workbook' })}
          options={drafts.map(({ name }, value) => ({ value, label: name || `${fileName} (${value + 1})` }))}
          value={chosen}
          onChange={setChosen}
        />
      )}
      <SummaryPanel
        figures={[
          { label: t`Weeks`, value: count },
          { label: t`Outcomes`, value: new Set(weeks.flatMap((week) => week.outcomes.map(outcomeKey))).size },
          { label: t`To fix`, value: red },
        ]}
      />
      {!!grade && grade !== schoolClass.gradeLevel && (
        <Notice tone="warning" message={t`This looks like a plan for grade ${grade}.`} />
      )}
      {planYear !== year && (
        <Card>
          <SwitchRow
            label={t`Re-date to ${year}`}
            hint={t`This plan is dated for ${planYear}`}
            checked={redates}
            onChange={setRedates}
          />
        </Card>
      )}
      <EstimateNotice calendar={schoolClass.year} />
      {joined > 0 && <Notice tone="warning" message={describeJoined(joined)} />}
      {rows.length > 0 && (
        <Notice
          message={t`This replaces the class's plan. Outcomes that stay keep their reached marks and criteria.`}
        />
      )}
    </>
  );

  return (
    <Page
      title={t`Preview`}
      subtitle={dotted(classTitle(schoolClass), fileName)}
      scroll={false}
      footer={
        red > 0 ? (
          <Button
            label={plural(red, { one: 'Fix # red row', other: 'Fix # red rows' })}
            icon="alert-circle"
            kind="dangerOutlined"
            onPress={showRedRow}
            grow
          />
        ) : (
          <Button
            label={plural(count, { one: 'Import # week', other: 'Import # weeks' })}
            icon="check"
            disabled={count === 0}
            onPress={confirmImport}
            grow
          />
        )
      }
    >
      <List
        ref={list}
        items={preview}
        keyOf={(week) => week.id}
        initialItemCount={4}
        header={header}
        renderItem={(week) => <PreviewRow week={week} draft={draft} onChange={change} />}
      />
    </Page>
  );
}
