import { plural, t } from '@lingui/core/macro';
import { openDialog } from '@/components/dialogs/openDialog';
import { confirmDelete, inform, showMenu } from '@/components/dialogs/prompts';
import { classTitle } from '@/features/classes/classTitle';
import { getClass, listClasses } from '@/features/classes/repository';
import { useServices } from '@/hooks/useServices';
import { useWrite } from '@/hooks/useWrite';
import { idsOf } from '@/lib/collections';
import type { Day } from '@/lib/dates';
import { type Departure, LeaveDialog } from './LeaveDialog';
import { offerToOtherSubjects } from './otherSubjects';
import { addStudents, listStudents, setLeftOn, updateStudents } from './repository';
import { fullName, type Student, type StudentFields } from './student';
import { StudentDialog } from './StudentDialog';
import { countLoss, deleteStudent, moveStudent } from './transfers';

interface StudentActions {
  add: (classId: string) => Promise<void>;
  showActions: (student: Student, onDeleted?: () => void) => Promise<void>;
}

export function useStudentActions(): StudentActions {
  const { database } = useServices();
  const write = useWrite();
  const rollOf = (classId: string) => () => database.read((db) => listStudents(db, classId));

  async function add(classId: string): Promise<void> {
    const added: Student[] = [];
    async function save(fields: StudentFields): Promise<unknown> {
      const saved = await write((db) => addStudents(db, classId, [fields]));
      return saved && added.push(...saved.value);
    }
    await openDialog((close) => <StudentDialog loadRoll={rollOf(classId)} onSave={save} close={close} />);
    await offerToOtherSubjects(database, write, classId, idsOf(added));
  }

  async function edit(student: Student): Promise<void> {
    const save = (fields: StudentFields): Promise<unknown> =>
      write((db) => updateStudents(db, [{ ...fields, id: student.id }]));
    await openDialog((close) => (
      <StudentDialog student={student} loadRoll={rollOf(student.classId)} onSave={save} close={close} />
    ));
  }

  async function setLeft({ id, classId }: Student, day: Day | null): Promise<void> {
    if (await write((db) => setLeftOn(db, [id], day)))
      await offerToOtherSubjects(database, write, classId, [id]);
  }

  async function leave(student: Student): Promise<void> {
    const departure = await openDialog<Departure>((close) => (
      <LeaveDialog name={fullName(student)} close={close} />
    ));
    if (departure) await setLeft(student, departure.day);
  }

  async function move(student: Student): Promise<void> {
    const { id, classId } = student;
    const all = await database.read(async (db) => listClasses(db, (await getClass(db, classId)).schoolYear));
    const classes = all
      .filter((other) => other.id !== classId)
      .map((other) => ({ value: other.id, label: classTitle(other) }));
    if (classes.length === 0)
      return inform({
        title: t`Move to another class`,
        message: t`This school year has no other class yet.`,
      });

    const { day, toClassId } =
      (await openDialog<Departure>((close) => (
        <LeaveDialog name={fullName(student)} classes={classes} close={close} />
      ))) ?? {};
    if (!day || !toClassId) return;
    const moved = await write((db) => moveStudent(db, id, toClassId, day));
    if (!moved) return;
    await offerToOtherSubjects(database, write, classId, [id], toClassId);
    await offerToOtherSubjects(database, write, toClassId, [moved.value], classId);
  }

  async function remove(student: Student, onDeleted?: () => void): Promise<void> {
    const { marks, notes } = await database.read((db) => countLoss(db, student.id));
    const name = fullName(student);
    const loss = [
      plural(marks, { one: '# mark', other: '# marks' }),
      plural(notes, { one: '# note', other: '# notes' }),
    ].join(', ');
    const message = t`Their participation, task progress and records in this class go too: ${loss}. To keep them, mark the student as left.`;
    if (
      (await confirmDelete(t`Delete ${name}?`, message)) &&
      (await write((db) => deleteStudent(db, student.id)))
    )
      onDeleted?.();
  }

  return {
    add,
    showActions: (student, onDeleted) =>
      showMenu(fullName(student), [
        { label: t`Edit`, icon: 'edit-2', onPress: () => edit(student) },
        student.active
          ? { label: t`Mark as left`, icon: 'log-out', onPress: () => leave(student) }
          : { label: t`Bring back to the class`, icon: 'log-in', onPress: () => setLeft(student, null) },
        { label: t`Move to another class`, icon: 'shuffle', onPress: () => move(student) },
        { label: t`Delete`, icon: 'trash-2', tone: 'danger', onPress: () => remove(student, onDeleted) },
      ]),
  };
}
