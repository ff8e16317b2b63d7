import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CheckList } from '@/components/dialogs/pickers';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { fullName } from '@/features/students/student';
import { dotted } from '@/lib/text';
import { refusalOf } from '../limit';
import { listRows } from '../reading/listRows';
import type { FoundClass } from '../reading/types';
import { classLabel, studentCount } from '../wording';

interface Props {
  classes: FoundClass[];
  takesSeveral: boolean;
  /** Positions in `classes`. */
  ticked: string[];
  onTick: (ticked: string[]) => void;
  onDone: () => void;
  onBack: () => void;
}

export function ClassChooser({ classes, takesSeveral, ticked, onTick, onDone, onBack }: Props): ReactElement {
  const all = classes.map((found, index) => {
    // The first student tells apart classes that have no title, or the same one.
    const [first] = listRows({ ...found, rows: found.rows.slice(0, 1) });
    const hint = dotted(studentCount(found.rows.length), first && `${fullName(first)}…`);
    return {
      option: { value: String(index), label: classLabel(found.name, index), hint },
      refusal: refusalOf(found),
    };
  });
  const options = all.filter(({ refusal }) => !refusal).map(({ option }) => option);
  const count = classes.length;

  function choose(value: string): void {
    onTick([value]);
    onDone();
  }

  return (
    <Page
      title={takesSeveral ? t`Tick your classes` : t`Which class?`}
      subtitle={t`${count} classes were found`}
      onBack={onBack}
      footer={
        takesSeveral && (
          <Button
            label={t`Continue`}
            icon="arrow-right"
            disabled={ticked.length === 0}
            onPress={onDone}
            grow
          />
        )
      }
    >
      {all.map(
        ({ option, refusal }) =>
          refusal && <Notice key={option.value} tone="danger" title={option.label} message={refusal} />,
      )}
      <Card>
        {takesSeveral ? (
          <CheckList options={options} values={ticked} onChange={onTick} />
        ) : (
          options.map(({ value, ...wording }) => (
            <LinkRow key={value} {...wording} icon="users" onPress={() => choose(value)} />
          ))
        )}
      </Card>
    </Page>
  );
}
