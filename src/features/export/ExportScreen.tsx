import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { classTitle } from '@/features/classes/classTitle';
import { useClassId } from '@/features/classes/useClass';
import { useRead } from '@/hooks/useRead';
import { useToday } from '@/hooks/useToday';
import { dotted } from '@/lib/text';
import { type Choice, choose, type Wish } from './choice';
import { DocumentFields } from './DocumentFields';
import { classDocument } from './documents';
import { ExportPage } from './ExportPage';
import { loadMaterial, type Material } from './repository';
import { countPartlyAssessed } from './sheets/scaleSheet';

function warningsOf({ kind, item }: Choice): (string | false)[] {
  if (!item || !['scale', 'task', 'rubrics'].includes(kind)) return [];
  const partly = countPartlyAssessed(item);
  const unscored = item.results.filter(({ score }) => score === null).length;
  return [
    partly > 0 &&
      plural(partly, { one: '# student is partly assessed.', other: '# students are partly assessed.' }),
    unscored > 0 && plural(unscored, { one: '# student has no score.', other: '# students have no score.' }),
  ];
}

function whatIsMissing({ students, scales }: Material, { kind, items }: Choice): string {
  if (kind === 'plan') return t`Add the annual plan on the Plan tab first.`;
  if (students.length === 0) return t`Add students to this class first.`;
  if (kind === 'meeting' || kind === 'student' || (kind === 'blank' ? scales : items).length > 0)
    return t`Choose what the document should show.`;
  return kind === 'task' ? t`Add a task on the Tasks tab first.` : t`Open a scale on the Assess tab first.`;
}

function ClassExport({ material }: { material: Material }): ReactElement {
  const { schoolClass } = material;
  const today = useToday();
  const [wish, setWish] = useState<Wish>(useLocalSearchParams<Wish>());
  const [tickedNoteIds, setTickedNoteIds] = useState<string[]>([]);
  const choice = useMemo(() => choose(material, wish, today), [material, wish, today]);
  const document = useMemo(
    () => classDocument(material, choice, tickedNoteIds),
    [material, choice, tickedNoteIds],
  );

  return (
    <ExportPage
      title={t`Export`}
      subtitle={dotted(classTitle(schoolClass), schoolClass.schoolYear)}
      year={schoolClass.year}
      document={document}
      warnings={warningsOf(choice)}
      withSpreadsheet={choice.kind === 'summary'}
      empty={
        <EmptyState
          icon="file-text"
          title={t`Nothing to export yet`}
          message={whatIsMissing(material, choice)}
        />
      }
    >
      <DocumentFields
        material={material}
        choice={choice}
        onWish={(change) => setWish({ ...wish, kind: choice.kind, ...change })}
        tickedNoteIds={tickedNoteIds}
        onTick={setTickedNoteIds}
      />
    </ExportPage>
  );
}

export function ExportScreen(): ReactElement {
  const classId = useClassId();
  const query = useRead(['exportMaterial', classId], (db) => loadMaterial(db, classId));
  return (
    <Loaded query={query} as="page">
      {(material) => <ClassExport material={material} />}
    </Loaded>
  );
}
