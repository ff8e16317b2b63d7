import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Card } from '@/components/Card';
import { Select } from '@/components/fields/Select';
import { TextField } from '@/components/fields/TextField';
import { SwitchRow } from '@/components/rows';
import { LIMITS } from '@/config/limits';
import { range } from '@/lib/collections';
import { tidyLine } from '@/lib/text';
import { atStep, PLAIN_MAX, type Progress, type Task } from '../task';
import { stepName } from '../wording';

interface Props {
  progress: Progress;
  onEdit: (change: Partial<Progress>) => void;
}

/** Saves as it is typed. While the text is no score, the student keeps the one they came with. */
export function ScoreField({ progress, onEdit, onSubmit }: Props & { onSubmit: () => void }): ReactElement {
  const [original] = useState({ score: progress.score, notHandedIn: progress.notHandedIn });
  const [text, setText] = useState(String(progress.score ?? ''));
  const isScore = (typed: string): boolean => /^\d*$/.test(typed.trim()) && Number(typed) <= PLAIN_MAX;

  function change(typed: string): void {
    setText(typed);
    onEdit(isScore(typed) ? { score: typed.trim() ? Number(typed) : null, notHandedIn: false } : original);
  }

  return (
    <Card>
      <TextField
        label={t`Score`}
        value={text}
        onChangeText={change}
        onSubmitEditing={() => isScore(text) && onSubmit()}
        error={isScore(text) ? undefined : t`Enter a whole number from 0 to 100.`}
        inputMode="numeric"
        returnKeyType="next"
        autoFocus
        selectTextOnFocus
      />
    </Card>
  );
}

export function WorkFields({ task, progress, onEdit }: Props & { task: Task }): ReactElement {
  const [topic, setTopic] = useState(progress.topic ?? '');

  function changeTopic(typed: string): void {
    setTopic(typed);
    onEdit({ topic: tidyLine(typed) || null });
  }

  return (
    <Card>
      <TextField label={t`Topic`} value={topic} onChangeText={changeTopic} maxLength={LIMITS.title} />
      <Select
        label={t`Step`}
        value={progress.stepIndex}
        options={range(0, task.steps.length).map((value) => ({ value, label: stepName(task, value) }))}
        onChange={(step) => onEdit(atStep(progress, step, task.steps.length))}
      />
      <SwitchRow
        label={t`Not handed in`}
        hint={t`Counts as 0`}
        checked={progress.notHandedIn}
        onChange={(notHandedIn) => onEdit({ notHandedIn })}
      />
    </Card>
  );
}
