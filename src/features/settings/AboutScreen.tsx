import { t } from '@lingui/core/macro';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { BrandMark } from '@/components/BrandMark';
import { Card } from '@/components/Card';
import { Page } from '@/components/Page';
import { Text } from '@/components/Text';

export function AboutScreen(): ReactElement {
  const version = Constants.expoConfig?.version ?? '';
  return (
    <Page title={t`About`} subtitle={t`The teacher's assessment notebook`}>
      <Card title="Çetele" hint={t`Version ${version}`} aside={<BrandMark size={56} />}>
        <Text>{t`A çetele is a tally: four strokes, and a fifth across them. This one keeps your marks, plans and notes, with no account and no internet.`}</Text>
      </Card>
      <Card title={t`Sources`}>
        <Text>{t`School calendars and skill codes are those of the Ministry of National Education. Çetele is not a ministry app, and its scales and sheets carry no ministry approval.`}</Text>
        <Text
          variant="small"
          color="muted"
        >{t`Typeface: Plus Jakarta Sans (SIL Open Font License). Icons: Feather (MIT License).`}</Text>
      </Card>
    </Page>
  );
}
