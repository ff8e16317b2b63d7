import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { type Option, Select } from '@/components/fields/Select';
import { CheckRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { roundName } from '@/features/assessment/roundName';
import type { Note } from '@/features/notes/repository';
import { noteKindName } from '@/features/notes/wording';
import type { ScoredItem } from '@/features/reports/classRecord';
import type { Scale } from '@/features/scales/scale';
import { fullName } from '@/features/students/student';
import { toggled } from '@/lib/collections';
import { formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import { type Choice, kindName, KINDS, type Wish } from './choice';
import { PeriodChoices } from './PeriodChoices';
import type { Material } from './repository';

interface Props {
  material: Material;
  choice: Choice;
  onWish: (change: Wish) => void;
  tickedNoteIds: string[];
  onTick: (noteIds: string[]) => void;
}

const scaleOption = ({ id, name }: Scale): Option<string> => ({ value: id, label: name });
/** A guidance note's words stay off the screen, which a parent may be looking at. */
const opening = ({ kind, body }: Note): string | undefined =>
  kind === 'guidance' ? undefined : body.replace(/\s+/g, ' ').replace(/^(.{80}).+/u, '$1…');

/** A select that is left out while it has nothing to offer. */
function Pick(props: {
  label: string;
  options: Option<string>[];
  value?: string;
  onChange: (value: string) => void;
}): ReactElement | null {
  return props.options.length ? <Select {...props} value={props.value} /> : null;
}

/** The kind of document, and whatever that kind is made of. */
export function DocumentFields({ material, choice, onWish, tickedNoteIds, onTick }: Props): ReactElement {
  const { kind, items, item, student, notes } = choice;
  const roundsOf = (scaleId: string | undefined): ScoredItem[] =>
    items.filter(({ scale }) => scale?.id === scaleId);
  function chooseItem(id: string | undefined): void {
    const isTask = items.some((other) => other.id === id && other.task);
    onWish({ taskId: isTask ? id : undefined, roundId: isTask ? undefined : id });
  }

  return (
    <>
      <Pick
        label={t`Document`}
        options={KINDS.map((value) => ({ value, label: kindName(value) }))}
        value={kind}
        onChange={(value) => onWish({ kind: value })}
      />
      {kind === 'scale' && (
        <>
          <Pick
            label={t`Scale`}
            options={material.scales.filter(({ id }) => roundsOf(id).length).map(scaleOption)}
            value={item?.scale?.id}
            onChange={(scaleId) => chooseItem(roundsOf(scaleId)[0]?.id)}
          />
          <Pick
            label={t`Round`}
            options={roundsOf(item?.scale?.id).flatMap(({ round }) =>
              round ? { value: round.id, label: roundName(round) } : [],
            )}
            value={item?.id}
            onChange={chooseItem}
          />
        </>
      )}
      {(kind === 'task' || kind === 'rubrics') && (
        <Pick
          label={kind === 'task' ? t`Task` : t`Scale or task`}
          options={items.map(({ id, title, date }) => ({
            value: id,
            label: dotted(title, formatDay(date, 'short')),
          }))}
          value={item?.id}
          onChange={chooseItem}
        />
      )}
      {kind === 'blank' && (
        <Pick
          label={t`Scale`}
          options={material.scales.map(scaleOption)}
          value={choice.scale?.id}
          onChange={(scaleId) => onWish({ scaleId })}
        />
      )}
      {(kind === 'meeting' || kind === 'student') && (
        <Pick
          label={t`Student`}
          options={material.students.map((one) => ({
            value: one.id,
            label: fullName(one),
            hint: dotted(one.schoolNo, !one.active && t`Left`),
          }))}
          value={student?.id}
          onChange={(studentId) => onWish({ studentId, noteId: undefined })}
        />
      )}
      {kind === 'meeting' && student && (
        <Pick
          label={t`Parent meeting`}
          options={[
            ...notes
              .filter((note) => note.kind === 'parent')
              .map((note) => ({ value: note.id, label: formatDay(note.date), hint: opening(note) })),
            { value: '', label: t`Blank form` },
          ]}
          value={choice.meeting?.id ?? ''}
          onChange={(noteId) => onWish({ noteId, studentId: student.id })}
        />
      )}
      {(kind === 'blank' || kind === 'summary' || kind === 'student') && (
        <PeriodChoices value={choice.period} onChange={(period) => onWish({ period: String(period) })} />
      )}
      {kind === 'student' && notes.length > 0 && (
        <>
          <Text variant="label" color="secondary">{t`Notes to include`}</Text>
          {notes.map((note) => (
            <CheckRow
              key={note.id}
              label={dotted(noteKindName(note.kind), formatDay(note.date))}
              hint={opening(note)}
              checked={tickedNoteIds.includes(note.id)}
              onChange={() => onTick(toggled(tickedNoteIds, note.id))}
            />
          ))}
        </>
      )}
    </>
  );
}
