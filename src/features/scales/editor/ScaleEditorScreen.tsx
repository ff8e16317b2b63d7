import { plural, t } from '@lingui/core/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ask } from '@/components/dialogs/prompts';
import { Loaded } from '@/components/Loaded';
import { listPlanRows } from '@/features/plan/repository';
import { useRead } from '@/hooks/useRead';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { type EditImpact, measureEdit } from '../editImpact';
import { announceSavedScale } from '../openEditor';
import { createScale, getScale, updateScale } from '../repository';
import type { ScaleDraft } from '../scale';
import { ScaleEditor } from './ScaleEditor';

/** An edit that touches what was given becomes a new scale, unless the teacher chooses otherwise. */
async function chooseTarget({ changedScores, lostMarks }: EditImpact): Promise<'same' | 'new' | undefined> {
  if (changedScores + lostMarks === 0) return 'same';
  const scores = plural(changedScores, {
    one: 'This edit would change # score',
    other: 'This edit would change # scores',
  });
  const marks = plural(lostMarks, { one: '# mark would be deleted', other: '# marks would be deleted' });
  const advice = t`As a new scale, it leaves everything that you have given as it is.`;
  return ask({
    title: changedScores ? scores : marks,
    message: changedScores && lostMarks ? `${marks}. ${advice}` : advice,
    tone: 'warning',
    answers: [
      { value: 'same' as const, label: t`Change this scale and rescore`, kind: 'dangerOutlined' },
      { value: 'new' as const, label: t`Save as a new scale` },
    ],
  });
}

export function ScaleEditorScreen(): ReactElement {
  const { classId, scaleId } = useLocalSearchParams<{ classId: string; scaleId?: string }>();
  const { database } = useServices();
  const write = useWrite();
  const query = useRead(['scaleEditor', classId, scaleId], async (db) => ({
    scale: scaleId ? await getScale(db, scaleId) : null,
    plan: await listPlanRows(db, classId),
  }));

  async function save(draft: ScaleDraft): Promise<boolean> {
    const target = scaleId
      ? await chooseTarget(await database.read((db) => measureEdit(db, scaleId, draft)))
      : 'new';
    if (!target) return false;
    const saved = await write((db) =>
      scaleId && target === 'same'
        ? updateScale(db, scaleId, draft).then(() => scaleId)
        : createScale(db, classId, draft),
    );
    if (saved && target === 'new') announceSavedScale(saved.value);
    return saved !== null;
  }

  return (
    <Loaded query={query} as="page">
      {(data) => <ScaleEditor {...data} onSave={save} />}
    </Loaded>
  );
}
