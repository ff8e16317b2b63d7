import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Loaded } from '@/components/Loaded';
import { useActiveYear } from '@/features/schoolYear/useActiveYear';
import { useWrite } from '@/hooks/useWrite';
import { ClassForm } from './ClassForm';
import { createClass } from './repository';

export function NewClassScreen(): ReactElement {
  const write = useWrite();
  return (
    <Loaded query={useActiveYear()} as="page">
      {(year) => (
        <ClassForm
          title={t`New class`}
          initial={{ name: '', subject: '', schoolYear: year.name }}
          onSave={async (fields, leave) => {
            const saved = await write((db) => createClass(db, fields));
            if (saved) leave(() => router.replace(`/class/${saved.value}/students`));
          }}
        />
      )}
    </Loaded>
  );
}
