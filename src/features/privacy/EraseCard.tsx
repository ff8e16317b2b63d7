import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { inform } from '@/components/dialogs/prompts';
import { CheckRow } from '@/components/rows';
import { TypedConfirmation } from '@/features/backup/dialogs/TypedConfirmation';
import { withProgress } from '@/features/backup/dialogs/withProgress';
import { startAfresh } from '@/features/backup/restore/restoreFlows';
import { useServices, useSetting } from '@/hooks/useServices';
import { describeError } from '@/lib/errors';
import { toast } from '@/lib/toast';
import type { Services } from '@/providers/services';
import { eraseDriveBackups, eraseEverything } from './erase';

interface Choice {
  withDrive: boolean;
}

function EraseDialog({ close }: { close: Close<Choice> }): ReactElement {
  const isConnected = useSetting('driveConnected');
  const [withDrive, setWithDrive] = useState(false);
  return (
    <TypedConfirmation
      icon="trash-2"
      title={t`Erase all data?`}
      message={t`Every class, mark and note on this phone is erased for good. Backups and documents kept elsewhere stay where they are.`}
      word={t`ERASE`}
      action={t`Erase`}
      onConfirm={() => close({ withDrive })}
      onCancel={close}
    >
      {isConnected && (
        <CheckRow
          label={t`Also delete my backups in Google Drive`}
          checked={withDrive}
          onChange={setWithDrive}
        />
      )}
    </TypedConfirmation>
  );
}

async function erase(services: Services): Promise<void> {
  const choice = await openDialog<Choice>((close) => <EraseDialog close={close} />);
  if (!choice) return;
  try {
    await withProgress(t`Erasing`, async (progress) => {
      if (choice.withDrive) await eraseDriveBackups(services);
      await eraseEverything(services, progress);
    });
    startAfresh(services);
    toast(t`All data is erased`);
  } catch (error) {
    void services.queryClient.resetQueries();
    const message = describeError(error, t`Check the phone's free space, then try again.`);
    await inform({ tone: 'danger', title: t`Couldn't erase everything`, message });
  }
}

export function EraseCard(): ReactElement {
  const services = useServices();
  return (
    <Card title={t`Start over`} hint={t`Leave nothing behind, for example before you pass this phone on.`}>
      <Button
        label={t`Erase all data`}
        icon="trash-2"
        kind="dangerOutlined"
        onPress={() => erase(services)}
      />
    </Card>
  );
}
