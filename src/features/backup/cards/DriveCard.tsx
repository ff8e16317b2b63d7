import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/rows';
import { Text } from '@/components/Text';
import { useServices, useSetting } from '@/hooks/useServices';
import { connect, disconnect } from '../drive/driveFlows';
import { saving } from '../saving';

const TITLE = 'Google Drive';

export function DriveCard(): ReactElement {
  const services = useServices();
  const isConnected = useSetting('driveConnected');
  const isWeekly = useSetting('autoBackup');
  if (!services.devices.google)
    return <Card title={TITLE} hint={t`Google Drive is not set up in this version of the app.`} />;
  return (
    <Card title={TITLE} aside={isConnected && <Badge tone="success" label={t`Connected`} />}>
      <Text
        variant="small"
        color="muted"
      >{t`Backups go to your own Drive, ready for a new phone. Çetele sees no other file there.`}</Text>
      <SwitchRow
        label={t`Automatic weekly backup`}
        checked={isConnected && isWeekly}
        disabled={!isConnected}
        onChange={(autoBackup) => saving(services.settings.update({ autoBackup }))}
      />
      {isConnected ? (
        <Button key="off" label={t`Disconnect`} kind="neutral" onPress={() => disconnect(services)} />
      ) : (
        <Button
          key="on"
          label={t`Connect Google Drive`}
          icon="link"
          kind="outlined"
          onPress={() => connect(services)}
        />
      )}
    </Card>
  );
}
