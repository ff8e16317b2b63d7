import { t } from '@lingui/core/macro';
import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import type { MenuItem } from '@/components/dialogs/prompts';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { LinkRow } from '@/components/rows';
import { useStableCallback } from '@/hooks/useStableCallback';
import { colors } from '@/theme/tokens';
import type { FoundClass } from '../reading/types';
import { useListFile } from './useListFile';

interface Props {
  subtitle: string;
  opensPicker: boolean;
  onRead: (classes: FoundClass[]) => void;
  onOpen: (step: 'camera' | 'paste') => void;
}

export function Sources({ subtitle, opensPicker, onRead, onOpen }: Props): ReactElement {
  const { progress, error, pick, cancel, pdfReader } = useListFile(onRead);
  const pickAny = useStableCallback(() => void pick('spreadsheet'));

  useEffect(() => {
    if (opensPicker) pickAny();
  }, [opensPicker, pickAny]);

  const sources: MenuItem[] = [
    {
      icon: 'grid',
      tone: 'success',
      label: t`Excel or CSV`,
      hint: t`From e-Okul, or your own sheet`,
      onPress: pickAny,
    },
    {
      icon: 'file',
      tone: 'warning',
      label: t`PDF`,
      hint: t`A class list saved from e-Okul`,
      onPress: () => pick('pdf'),
    },
    { icon: 'file-text', label: t`Word`, hint: t`A table or typed lines`, onPress: () => pick('word') },
    { icon: 'camera', label: t`Camera`, hint: t`Photograph a printed list`, onPress: () => onOpen('camera') },
    {
      icon: 'clipboard',
      tone: 'neutral',
      label: t`Paste text`,
      hint: t`From e-Okul or a message`,
      onPress: () => onOpen('paste'),
    },
  ];

  return (
    <Page title={t`Import list`} subtitle={subtitle}>
      {!!error && (
        <Notice tone="danger" message={error}>
          <Button label={t`Choose another file`} kind="dangerOutlined" onPress={pickAny} grow />
        </Notice>
      )}
      {progress ? (
        <Card
          title={t`Reading the list`}
          hint={progress.fileName}
          aside={<ActivityIndicator color={colors.primary} aria-hidden />}
        >
          <ProgressBar fraction={progress.fraction} label={t`Reading the list`} />
          <Button label={t`Cancel`} kind="neutral" onPress={cancel} />
        </Card>
      ) : (
        <Columns minWidth={300}>
          {sources.map((source) => (
            <Card key={source.label}>
              <LinkRow {...source} />
            </Card>
          ))}
        </Columns>
      )}
      <Notice
        tone="neutral"
        icon="lock"
        message={t`Lists are read on this phone. Only school numbers and names are kept.`}
      />
      {pdfReader}
    </Page>
  );
}
