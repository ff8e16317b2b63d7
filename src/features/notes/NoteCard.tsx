import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { openDialog } from '@/components/dialogs/openDialog';
import { confirmDelete, showMenu } from '@/components/dialogs/prompts';
import { Text } from '@/components/Text';
import type { Student } from '@/features/students/student';
import { useWrite } from '@/hooks/useWrite';
import { formatDay } from '@/lib/dates';
import { NoteDialog } from './NoteDialog';
import { deleteNote, type Note } from './repository';
import { noteKindName } from './wording';

export function editNote(student: Student, note?: Note): void {
  void openDialog((close) => <NoteDialog student={student} note={note} close={close} />);
}

export function NoteCard({ student, note }: { student: Student; note: Note }): ReactElement {
  const write = useWrite();
  // The phone gets shown to parents, so guidance notes start folded.
  const [isUnfolded, setUnfolded] = useState(false);
  const isPrivate = note.kind === 'guidance';

  async function remove(): Promise<void> {
    if (await confirmDelete(t`Delete this note?`, t`This cannot be undone.`))
      await write((db) => deleteNote(db, note.id));
  }

  const showActions = (): unknown =>
    showMenu(noteKindName(note.kind), [
      { label: t`Edit`, icon: 'edit-2', onPress: () => editNote(student, note) },
      note.kind === 'parent' && {
        label: t`Export the meeting record`,
        icon: 'printer',
        onPress: () =>
          router.push(
            `/class/${student.classId}/export?kind=meeting&studentId=${student.id}&noteId=${note.id}`,
          ),
      },
      { label: t`Delete`, icon: 'trash-2', tone: 'danger', onPress: remove },
    ]);

  return (
    <Card
      title={noteKindName(note.kind)}
      hint={formatDay(note.date)}
      aside={<IconButton icon="more-vertical" label={t`Note actions`} onPress={showActions} />}
    >
      {(!isPrivate || isUnfolded) && <Text selectable>{note.body}</Text>}
      {isPrivate && (
        <Button
          label={isUnfolded ? t`Hide the note` : t`Show the note`}
          kind="neutral"
          icon={isUnfolded ? 'eye-off' : 'eye'}
          onPress={() => setUnfolded(!isUnfolded)}
        />
      )}
    </Card>
  );
}
