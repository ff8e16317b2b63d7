import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { listClasses } from '@/features/classes/repository';
import { getActiveYear } from '@/features/schoolYear/repository';
import { useRead } from '@/hooks/useRead';

export function HomeScreen(): ReactElement {
  const query = useRead(['home'], async (db) => listClasses(db, (await getActiveYear(db)).name));
  return (
    <Page
      title="Çetele"
      footer={<Button label={t`New class`} onPress={() => router.push('/class/new')} grow />}
    >
      <Loaded query={query}>
        {(classes) =>
          classes.map(({ id, name }) => (
            <LinkRow key={id} label={name} onPress={() => router.push(`/class/${id}/students`)} />
          ))
        }
      </Loaded>
    </Page>
  );
}
