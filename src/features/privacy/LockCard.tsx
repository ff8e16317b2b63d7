import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/rows';
import { saving } from '@/features/backup/saving';
import { useServices, useSetting } from '@/hooks/useServices';
import { onErrand } from '@/lib/device/backup/errands';
import { UserError } from '@/lib/errors';

export function LockCard(): ReactElement {
  const { devices, settings } = useServices();

  /** Only the owner may switch it, either way. */
  async function change(appLock: boolean): Promise<void> {
    const canAsk = await devices.phoneLock.isSet();
    if (appLock && !canAsk) throw new UserError(t`Set a screen lock in the phone's settings first.`);
    if (!canAsk || (await onErrand(() => devices.phoneLock.verify(t`Confirm that it's you`))))
      await settings.update({ appLock });
  }

  return (
    <Card
      title={t`App lock`}
      hint={t`Asks for your fingerprint, face or passcode at launch, and after 30 seconds away.`}
    >
      <SwitchRow
        label={t`Lock Çetele`}
        checked={useSetting('appLock')}
        onChange={(isOn) => saving(change(isOn))}
      />
    </Card>
  );
}
