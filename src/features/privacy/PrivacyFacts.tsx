import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { type IconName, IconTile } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';

function Fact({ icon, children }: { icon: IconName; children: string }): ReactElement {
  return (
    <View style={layout.topRow}>
      <IconTile name={icon} />
      <Text variant="small" color="secondary" style={layout.fill}>
        {children}
      </Text>
    </View>
  );
}

export function StoredFacts(): ReactElement {
  return (
    <Card
      title={t`What stays on this phone`}
      hint={t`Çetele has no account, server, advertising or analytics.`}
    >
      <Fact icon="database">{t`Classes, students, marks, plans and notes are kept in the app's private storage. They are left out of iCloud and Android's automatic backup, so removing the app removes them.`}</Fact>
      <Fact icon="camera">{t`Photos and files that you import are read on the phone. The app's copy is then deleted.`}</Fact>
      <Fact icon="rotate-ccw">{t`A restore keeps the records that it replaced, so that you can undo it. You can delete them under Backup.`}</Fact>
      <Fact icon="key">{t`Access to Google Drive is kept in the phone's secure storage. Çetele never sees your password, fingerprint or face.`}</Fact>
    </Card>
  );
}

export function SentFacts(): ReactElement {
  return (
    <Card title={t`What leaves this phone`} hint={t`Your records leave only when you choose.`}>
      <Fact icon="upload-cloud">{t`If you connect Google Drive, backups go to your own Drive. Çetele can see only the files that it made there.`}</Fact>
      <Fact icon="unlock">{t`A backup holds all your records, private notes too, and has no password. Anyone who gets the file can read it.`}</Fact>
      <Fact icon="share-2">{t`A document or backup file that you share or print goes to the app or printer that you pick.`}</Fact>
      <Fact icon="activity">{t`On Android, scanning uses Google's ML Kit. It sends Google usage and device figures, never the photo or its text.`}</Fact>
    </Card>
  );
}
