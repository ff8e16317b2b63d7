import { plural, t } from '@lingui/core/macro';
import { openDialog } from '@/components/dialogs/openDialog';
import { confirmDelete, inform, type MenuItem } from '@/components/dialogs/prompts';
import { pickOtherClasses } from '@/features/classes/pickOtherClasses';
import { getClass } from '@/features/classes/repository';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { toast } from '@/lib/toast';
import { copyScale } from './copyScale';
import { countMarks, listMarks } from './marks';
import { openScaleEditor } from './openEditor';
import { type ScaleChoice, ScalePicker } from './picker/ScalePicker';
import { createScale, deleteScale, deletionObstacle, listScales } from './repository';
import type { Scale, ScaleDraft } from './scale';

interface ScaleActions {
  /** Offers the class's scales, the ready ones and a new one. */
  pick: (currentId?: string | null) => Promise<void>;
  create: () => void;
  menuFor: (scale: Scale) => MenuItem[];
}

/** `onSelect` hears of each scale that the teacher picks or makes. */
export function useScaleActions(classId: string, onSelect: (scaleId: string) => void): ScaleActions {
  const { database } = useServices();
  const write = useWrite();
  const create = (): void => openScaleEditor(classId, null, onSelect);

  async function add(draft: ScaleDraft): Promise<void> {
    const saved = await write((db) => createScale(db, classId, draft));
    if (saved) onSelect(saved.value);
  }

  async function pick(currentId?: string | null): Promise<void> {
    const [own, { gradeLevel }] = await database.read((db) =>
      Promise.all([listScales(db, classId), getClass(db, classId)]),
    );
    const choice = await openDialog<ScaleChoice>((close) => (
      <ScalePicker own={own} grade={gradeLevel} currentId={currentId} close={close} />
    ));
    if (choice === 'new') create();
    else if (choice && 'draft' in choice) await add(choice.draft);
    else if (choice) onSelect(choice.scaleId);
  }

  async function copy(scale: Scale): Promise<void> {
    const classIds = await pickOtherClasses(database, classId, t`Each class gets the scale, without marks.`);
    const saved =
      classIds &&
      (await write(async (db) => {
        for (const otherId of classIds) await copyScale(db, scale, otherId);
      }));
    if (saved) toast(t`Copied.`);
  }

  async function remove({ id: scaleId, name }: Scale): Promise<void> {
    const obstacle = await database.read((db) => deletionObstacle(db, scaleId));
    if (obstacle)
      return inform({ title: t`This scale can't be deleted`, message: obstacle, tone: 'warning' });
    const count = countMarks(await database.read((db) => listMarks(db, { scaleId })));
    const message = plural(count, {
      one: 'Its rounds and # mark go with it.',
      other: 'Its rounds and # marks go with it.',
    });
    if (await confirmDelete(t`Delete ${name}?`, message)) await write((db) => deleteScale(db, scaleId));
  }

  return {
    pick,
    create,
    menuFor: (scale) => [
      { label: t`Edit scale`, icon: 'edit-2', onPress: () => openScaleEditor(classId, scale.id, onSelect) },
      { label: t`Copy to other classes`, icon: 'copy', onPress: () => copy(scale) },
      { label: t`Duplicate scale`, icon: 'layers', onPress: () => add(scale) },
      { label: t`Delete scale`, icon: 'trash-2', tone: 'danger', onPress: () => remove(scale) },
    ],
  };
}
