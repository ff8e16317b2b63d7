import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { Choices } from '@/components/fields/Choices';
import { layout } from '@/components/layout';
import { Page } from '@/components/Page';
import { LinkRow } from '@/components/rows';
import { SchoolNamesCard } from '@/features/export/SchoolNamesCard';
import { useServices, useSetting } from '@/hooks/useServices';
import type { Settings } from '@/lib/settings';
import { toastError } from '@/lib/toast';

export function SettingsScreen(): ReactElement {
  const { settings } = useServices();
  const update = (change: Partial<Settings>): unknown =>
    settings.update(change).catch((error) => toastError(error, t`Couldn't save. That change was not made.`));

  return (
    <Page title={t`Settings`} subtitle={t`Backup, school year, language and text size`}>
      <Columns minWidth={340} most={2}>
        <Card title={t`Your records`} hint={t`They are kept on this phone.`} style={layout.grow}>
          <LinkRow
            icon="upload-cloud"
            label={t`Backup and restore`}
            onPress={() => router.push('/settings/backup')}
          />
          <LinkRow
            icon="shield"
            label={t`Privacy and app lock`}
            onPress={() => router.push('/settings/privacy')}
          />
        </Card>
        <Card title={t`School year`} hint={t`Terms decide what each report covers.`} style={layout.grow}>
          <LinkRow
            icon="calendar"
            label={t`Terms and breaks`}
            onPress={() => router.push('/settings/calendar')}
          />
          <LinkRow icon="sunrise" label={t`New school year`} onPress={() => router.push('/new-year')} />
        </Card>
        <Card title={t`Display`} hint={t`Documents follow the language too.`}>
          <Choices
            label={t`Language`}
            value={useSetting('locale')}
            onChange={(locale) => update({ locale })}
            options={[
              { value: 'system', label: t`Phone's` },
              { value: 'tr', label: 'Türkçe' },
              { value: 'en', label: 'English' },
            ]}
          />
          <Choices
            label={t`Text size`}
            value={useSetting('textSize')}
            onChange={(textSize) => update({ textSize })}
            options={[
              { value: 'normal', label: t`Normal` },
              { value: 'large', label: t`Large` },
              { value: 'largest', label: t`Largest` },
            ]}
          />
        </Card>
        <SchoolNamesCard />
      </Columns>
      <Card>
        <LinkRow icon="info" label={t`About`} onPress={() => router.push('/settings/about')} />
      </Card>
    </Page>
  );
}
