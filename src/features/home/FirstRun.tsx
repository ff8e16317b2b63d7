import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { LinkRow } from '@/components/rows';

export function FirstRun(): ReactElement {
  return (
    <>
      <Card
        title={t`Welcome to Çetele`}
        hint={t`Mark a class with one thumb, follow your annual plan, and print scales ready to sign. No account, and no internet needed.`}
      />
      <EmptyState
        icon="users"
        title={t`Add your first class`}
        message={t`One e-Okul file can bring in all your classes at once.`}
      >
        <Button label={t`Import a file`} icon="upload" onPress={() => router.push('/import?source=file')} />
        <Button
          label={t`Scan a paper list`}
          icon="camera"
          kind="outlined"
          onPress={() => router.push('/scan')}
        />
        <Button
          label={t`Enter manually`}
          icon="edit-3"
          kind="outlined"
          onPress={() => router.push('/class/new')}
        />
      </EmptyState>
      <Card>
        <LinkRow
          icon="download-cloud"
          label={t`Restore a backup`}
          hint={t`Coming from another phone?`}
          onPress={() => router.push('/settings/backup')}
        />
      </Card>
    </>
  );
}
