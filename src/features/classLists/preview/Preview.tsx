import { t } from '@lingui/core/macro';
import { type ReactElement, useRef, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choices } from '@/components/fields/Choices';
import { TextField } from '@/components/fields/TextField';
import { layout } from '@/components/layout';
import type { ListRef } from '@/components/useListScrolling';
import { Page } from '@/components/Page';
import { confirmDiscard } from '@/components/useLeaveGuard';
import { LIMITS } from '@/config/limits';
import { classTitle } from '@/features/classes/classTitle';
import { toast } from '@/lib/toast';
import { sizeRefusal } from '../limit';
import { totalWarning } from '../problems';
import { listRows } from '../reading/listRows';
import type { FoundClass } from '../reading/types';
import type { ClassWithRoll, ImportTargets } from '../repository';
import { classLabel } from '../wording';
import { askForColumns } from './ColumnsDialog';
import { type Draft, type Review, reviewDraft, startDraft, withRoles } from './draft';
import { NewClassFields } from './NewClassFields';
import { PreviewTable } from './PreviewTable';
import { useConfirmImport } from './useConfirmImport';

export interface PreviewProps {
  classes: FoundClass[];
  targets: ImportTargets;
  /** Without it, the classes are created. */
  into?: ClassWithRoll;
  /** Going back would lose the photographed pages. */
  isScanned: boolean;
  onBack: () => void;
}

function obstacle({ target, matches }: Review): string {
  if (!target) return t`Give the class a name and a grade.`;
  if (matches.length === 0) return t`The list has no rows left.`;
  return sizeRefusal(matches.length) ?? t`Check the coloured rows first.`;
}

/** A teacher with one subject so far is likely to be adding to it. */
function onlySubject({ classes }: ImportTargets): string {
  const [subject = '', ...others] = new Set(classes.map((own) => own.subject));
  return others.length === 0 ? subject : '';
}

export function Preview({ classes, targets, into, isScanned, onBack }: PreviewProps): ReactElement | null {
  const [asRead] = useState(() => classes.map((found) => startDraft(found, into)));
  const [drafts, setDrafts] = useState(asRead);
  const [subject, setSubject] = useState(() => onlySubject(targets));
  const [shown, setShown] = useState(0);
  const table = useRef<ListRef>(null);
  const hasChanges = isScanned || drafts !== asRead;
  const confirmImport = useConfirmImport(!!into, hasChanges);

  const reviews = drafts.map((own) => reviewDraft(own, targets, into ?? subject));
  const [draft, review] = [drafts[shown], reviews[shown]];
  if (!draft || !review) return null;

  const change = (changes: Partial<Draft>): void =>
    setDrafts((all) => all.map((own, index) => (index === shown ? { ...own, ...changes } : own)));

  const correctColumns = async (): Promise<void> => {
    const roles = await askForColumns(draft.found);
    const found = roles && withRoles(draft.found, roles);
    if (found) change({ found, rows: listRows(found) });
  };

  async function confirm(): Promise<void> {
    const waiting = review?.isReady ? reviews.find(({ isReady }) => !isReady) : review;
    if (!waiting)
      return confirmImport(
        reviews.flatMap(({ target, ...list }) => (target ? { ...list, target } : [])),
        drafts.map(({ found, rows }) => totalWarning(found, rows.length)).find(Boolean),
      );
    toast(obstacle(waiting), 'warning');
    setShown(reviews.indexOf(waiting));
    const [index] = waiting === review && waiting.target ? waiting.open : [];
    if (index === undefined) table.current?.scrollToTop();
    else table.current?.scrollToIndex({ index, viewPosition: 0.3 });
  }

  const classOptions = drafts.map(({ name }, value) => ({
    value,
    label: classLabel(name, value),
    ...(!reviews[value]?.isReady && ({ icon: 'alert-circle', tone: 'danger' } as const)),
  }));
  const newClasses = !into && (
    <Card style={layout.stack}>
      <TextField
        label={t`Subject`}
        placeholder={t`For example Science`}
        autoCapitalize="words"
        maxLength={LIMITS.subject}
        value={subject}
        onChangeText={setSubject}
      />
      {drafts.length > 1 && (
        <Choices label={t`Classes`} options={classOptions} value={shown} onChange={setShown} />
      )}
      <NewClassFields draft={draft} review={review} onChange={change} />
    </Card>
  );

  return (
    <Page
      title={t`Preview`}
      subtitle={into ? classTitle(into) : t`Nothing is saved yet`}
      scroll={false}
      onBack={async () => (!hasChanges || (await confirmDiscard())) && onBack()}
      footer={
        <>
          <Button label={t`Columns`} icon="columns" kind="outlined" onPress={() => void correctColumns()} />
          <Button label={t`Confirm`} icon="check" onPress={confirm} grow />
        </>
      }
    >
      <PreviewTable ref={table} header={newClasses} draft={draft} review={review} onChange={change} />
    </Page>
  );
}
