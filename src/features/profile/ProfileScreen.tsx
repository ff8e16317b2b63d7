import { t } from '@lingui/core/macro';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { Button, IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { PageBody, PageFrame, PageHeader } from '@/components/Page';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { classTitle } from '@/features/classes/classTitle';
import { BehaviourLog } from '@/features/notes/BehaviourLog';
import { editNote, NoteCard } from '@/features/notes/NoteCard';
import { fullName } from '@/features/students/student';
import { leftLabel } from '@/features/students/StudentLink';
import { numberLabel } from '@/features/students/StudentName';
import { useStudentActions } from '@/features/students/useStudentActions';
import { useRead } from '@/hooks/useRead';
import { goBack } from '@/lib/navigation';
import { dotted } from '@/lib/text';
import { loadProfile, type Profile } from './profile';
import { ProfileScores } from './ProfileScores';

type Section = 'scores' | 'behaviour' | 'notes';

function ProfilePage({ profile }: { profile: Profile }): ReactElement {
  const { student, record, notes, behaviour } = profile;
  const [section, setSection] = useState<Section>('scores');
  const { showActions } = useStudentActions();
  const name = fullName(student);

  const tabs: Tab<Section>[] = [
    { value: 'scores', label: t`Scores`, icon: 'award' },
    { value: 'behaviour', label: t`Behaviour`, icon: 'smile' },
    { value: 'notes', label: t`Notes`, icon: 'file-text' },
  ];

  function addNote(): void {
    setSection('notes');
    editNote(student);
  }

  return (
    <PageFrame>
      <PageHeader
        title={name}
        subtitle={dotted(numberLabel(student), classTitle(record.schoolClass), record.schoolClass.schoolYear)}
        actions={
          <IconButton
            icon="more-vertical"
            label={t`Actions for ${name}`}
            onPress={() => showActions(student, goBack)}
          />
        }
      />
      <UnderlineTabs tabs={tabs} value={section} onChange={setSection} />
      <PageBody
        key={section}
        footer={
          <>
            <Button
              label={t`For parents`}
              icon="printer"
              kind="outlined"
              onPress={() =>
                router.push(`/class/${student.classId}/export?kind=student&studentId=${student.id}`)
              }
              grow
            />
            <Button label={t`Add note`} icon="edit-3" onPress={addNote} grow />
          </>
        }
      >
        {!student.active && <Notice tone="warning" icon="log-out" title={leftLabel(student)} />}
        {section === 'scores' && <ProfileScores profile={profile} />}
        {section === 'behaviour' && <BehaviourLog studentId={student.id} entries={behaviour} />}
        {section === 'notes' && notes.map((note) => <NoteCard key={note.id} student={student} note={note} />)}
        {section === 'notes' && notes.length === 0 && (
          <EmptyState
            icon="file-text"
            title={t`No notes yet`}
            message={t`Keep development notes, parent meetings and guidance notes here.`}
          />
        )}
      </PageBody>
    </PageFrame>
  );
}

export function ProfileScreen(): ReactElement {
  const { studentId } = useLocalSearchParams<{ studentId: string }>();
  return (
    <Loaded query={useRead(['profile', studentId], (db) => loadProfile(db, studentId))} as="page">
      {(profile) => <ProfilePage profile={profile} />}
    </Loaded>
  );
}
