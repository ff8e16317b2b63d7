import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/components/Page';
import { useLeaveGuard } from '@/components/useLeaveGuard';
import { describeError } from '@/lib/errors';
import { readPastedList } from '../reading/readList';
import type { FoundClass } from '../reading/types';

interface Props {
  subtitle: string;
  text: string;
  onChangeText: (text: string) => void;
  onRead: (classes: FoundClass[]) => void;
  onBack: () => void;
}

export function Paste({ text, onChangeText, onRead, ...header }: Props): ReactElement {
  const [refused, setRefused] = useState<{ text: string; reason: string }>();
  useLeaveGuard(!!text.trim());
  const read = (): Promise<void> =>
    readPastedList(text).then(onRead, (error) =>
      setRefused({ text, reason: describeError(error, t`Couldn't read this text.`) }),
    );

  return (
    <Page
      title={t`Paste text`}
      {...header}
      footer={<Button label={t`Continue`} icon="arrow-right" disabled={!text.trim()} onPress={read} grow />}
    >
      <Card>
        <TextField
          label={t`Class list`}
          hint={t`One student on each line: school number, then name.`}
          error={refused?.text === text ? refused.reason : undefined}
          placeholder={'15 Ayşe Yılmaz\n27 Mehmet Ali Kaya'}
          value={text}
          onChangeText={onChangeText}
          multiline
          autoFocus
          autoCorrect={false}
          style={styles.field}
        />
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({ field: { height: 240 } });
