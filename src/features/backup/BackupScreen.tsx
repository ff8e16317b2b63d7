import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { useRead } from '@/hooks/useRead';
import { useServices, useSetting } from '@/hooks/useServices';
import { DriveBackupsCard } from './cards/DriveBackupsCard';
import { DriveCard } from './cards/DriveCard';
import { StatusPanel } from './cards/StatusPanel';
import { UndoCard } from './cards/UndoCard';
import { backUpNow, restoreNewest } from './drive/driveFlows';
import { isEmpty } from './file/counts';
import { restoreFromFile } from './restore/restoreFlows';
import { saveBackupFile } from './saveBackupFile';

export function BackupScreen(): ReactElement {
  const services = useServices();
  const isConnected = useSetting('driveConnected');
  const hasNoRecords = useRead(['hasNoRecords'], isEmpty).data;
  const mainAction = hasNoRecords ? (
    <Button
      label={t`Restore from Google Drive`}
      icon="download-cloud"
      onPress={() => restoreNewest(services)}
      grow
    />
  ) : (
    <Button label={t`Back up now`} icon="upload-cloud" onPress={() => backUpNow(services)} grow />
  );
  return (
    <Page
      title={t`Backup`}
      subtitle={t`A second copy of your records`}
      footer={services.devices.google && hasNoRecords !== undefined && mainAction}
    >
      <StatusPanel />
      <Columns minWidth={340} most={2}>
        <DriveCard />
        <Card
          title={t`Backup file`}
          hint={t`The same backup without Google. Keep the file where only you can reach it.`}
        >
          <LinkRow icon="save" label={t`Save a backup file`} onPress={() => saveBackupFile(services)} />
          <LinkRow icon="folder" label={t`Restore from a file`} onPress={() => restoreFromFile(services)} />
        </Card>
      </Columns>
      <UndoCard />
      {isConnected && <DriveBackupsCard />}
    </Page>
  );
}
