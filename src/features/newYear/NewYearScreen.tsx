import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { confirm } from '@/components/dialogs/prompts';
import { Choices } from '@/components/fields/Choices';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { classTitle } from '@/features/classes/classTitle';
import { listClasses, type SchoolClass } from '@/features/classes/repository';
import { getActiveYear } from '@/features/schoolYear/repository';
import { useRead } from '@/hooks/useRead';
import { useWrite } from '@/hooks/useWrite';
import { today } from '@/lib/dates';
import { goHome } from '@/lib/navigation';
import {
  type Fate,
  findIncomingClass,
  followingYear,
  nameMovedUp,
  possibleFates,
  startYear,
  usualFate,
} from './rollOver';

interface Props {
  oldYear: string;
  newYear: string;
  classes: SchoolClass[];
  /** The classes that the new year already has. */
  prepared: SchoolClass[];
}

function NewYear({ oldYear, newYear, classes, prepared }: Props): ReactElement {
  const write = useWrite();
  const [chosen, setChosen] = useState<Record<string, Fate>>({});
  const labels = { moveUp: t`Move up`, newStudents: t`New students`, end: t`Don't carry` };

  const plans = classes.map((source) => {
    const usual = usualFate(source);
    const isPrepared = prepared.some(
      ({ name, subject }) =>
        subject === source.subject && name === (usual === 'moveUp' ? nameMovedUp(source) : source.name),
    );
    return { source, fate: chosen[source.id] ?? (isPrepared ? 'end' : usual) };
  });

  async function start(): Promise<void> {
    const sure = await confirm({
      title: t`Start ${newYear}?`,
      message: t`${oldYear} is archived. You can still open it from the top of Home.`,
      icon: 'sunrise',
      action: t`Start`,
    });
    if (sure && (await write((db) => startYear(db, newYear, plans)))) goHome();
  }

  return (
    <Page
      title={t`New school year`}
      subtitle={`${oldYear} → ${newYear}`}
      footer={<Button label={t`Start ${newYear}`} icon="sunrise" onPress={start} grow />}
    >
      <Notice
        message={t`The old year stays readable and exportable. Notes follow each child; no marks are carried.`}
      />
      <Columns minWidth={340}>
        {plans.map(({ source, fate }) => {
          const name = nameMovedUp(source);
          const incomingName = findIncomingClass(source, plans)?.name;
          const hints = {
            moveUp: t`Becomes ${name}, with the same students and scales.`,
            newStudents: incomingName
              ? t`Keeps its scales and its plan, re-dated, for the students of ${incomingName}.`
              : t`Keeps its scales and its plan, re-dated, with an empty list.`,
            end: t`Stays in the archive only.`,
          };
          return (
            <Card key={source.id} title={classTitle(source)}>
              <Choices
                label={classTitle(source)}
                hideLabel
                hint={hints[fate]}
                value={fate}
                onChange={(value) => setChosen({ ...chosen, [source.id]: value })}
                options={possibleFates(source).map((value) => ({ value, label: labels[value] }))}
              />
            </Card>
          );
        })}
      </Columns>
    </Page>
  );
}

export function NewYearScreen(): ReactElement {
  const query = useRead(['newYear'], async (db) => {
    const oldYear = (await getActiveYear(db)).name;
    const newYear = followingYear(oldYear, today());
    return {
      oldYear,
      newYear,
      classes: await listClasses(db, oldYear),
      prepared: await listClasses(db, newYear),
    };
  });
  return (
    <Loaded query={query} as="page">
      {(data) => <NewYear {...data} />}
    </Loaded>
  );
}
