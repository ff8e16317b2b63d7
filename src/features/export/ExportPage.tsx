import { plural, t } from '@lingui/core/macro';
import { usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choices } from '@/components/fields/Choices';
import { layout } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { Page } from '@/components/Page';
import { ProgressBar } from '@/components/ProgressBar';
import { Text } from '@/components/Text';
import type { SchoolYear } from '@/features/schoolYear/calendar';
import { useLayout } from '@/hooks/useLayout';
import { useServices } from '@/hooks/useServices';
import type { Document } from '@/lib/documents/document';
import { dotted } from '@/lib/text';
import { toastError } from '@/lib/toast';
import { space } from '@/theme/tokens';
import { type Format, type LaidOut, pdfJob, preloadWriter, share } from './deliver';
import { editSchoolNames } from './editSchoolNames';
import { PagePreview } from './PagePreview';
import { useAskForNames } from './useAskForNames';
import { useLaidOut } from './useLaidOut';

/** The options' width where they stand beside the preview. */
const OPTIONS_WIDTH = 320;

interface Props {
  title: string;
  subtitle: string;
  year: SchoolYear;
  document: Document | undefined;
  /** Shown in its place while there is no document. */
  empty: ReactNode;
  /** What the teacher should know before signing. Entries that are false are left out. */
  warnings: (string | false)[];
  withSpreadsheet?: boolean;
  /** The fields that choose the document. */
  children: ReactNode;
}

/** Options, format, preview, then Print or Share. */
export function ExportPage({
  year,
  document,
  empty,
  warnings,
  withSpreadsheet,
  children,
  ...header
}: Props): ReactElement {
  const { devices } = useServices();
  const { contentWidth } = useLayout();
  const { laidOut, progress } = useLaidOut(document);
  const [wanted, setWanted] = useState<Format>('pdf');
  const [enlarged, setEnlarged] = useState(false);
  const [job, setJob] = useState<{ action: 'print' | 'share'; progress?: number }>();
  useAskForNames(year, !!document);
  usePreventRemove(enlarged, () => setEnlarged(false));

  const formats: Format[] = withSpreadsheet ? ['pdf', 'docx', 'xlsx'] : ['pdf', 'docx'];
  const format = formats.includes(wanted) ? wanted : 'pdf';
  useEffect(() => preloadWriter(format), [format]);
  const isSideBySide = contentWidth > 2 * OPTIONS_WIDTH;
  const warning = warnings.filter(Boolean).join(' ');
  const count = laidOut?.pages.length ?? 0;

  async function run(action: 'print' | 'share', ready: LaidOut): Promise<void> {
    setJob({ action });
    try {
      if (action === 'print') await devices.printPdf(pdfJob(ready));
      else await share(devices, ready, format, (done) => setJob({ action, progress: done }));
    } catch (error) {
      toastError(
        error,
        action === 'print'
          ? t`Couldn't print. Try again, or share the file.`
          : t`Couldn't make the file. Try again.`,
      );
    } finally {
      setJob(undefined);
    }
  }

  const footer = document && (
    <>
      {job?.progress !== undefined && (
        <View style={styles.bar}>
          <ProgressBar fraction={job.progress} label={t`Making the file`} />
        </View>
      )}
      <Button
        label={t`Print`}
        icon="printer"
        kind="outlined"
        disabled={!laidOut || job?.action === 'share'}
        onPress={() => laidOut && run('print', laidOut)}
        grow
      />
      <Button
        label={t`Share`}
        icon="share-2"
        disabled={!laidOut || job?.action === 'print'}
        onPress={() => laidOut && run('share', laidOut)}
        grow
      />
    </>
  );

  if (enlarged && laidOut)
    return (
      <Page
        title={t`Preview`}
        subtitle={laidOut.document.title}
        onBack={() => setEnlarged(false)}
        scroll={false}
        footer={footer}
      >
        <PagePreview laidOut={laidOut} />
      </Page>
    );

  return (
    <Page
      {...header}
      actions={<IconButton icon="edit-3" label={t`Edit names`} onPress={() => editSchoolNames(year)} />}
      footer={footer}
    >
      <View style={[isSideBySide && layout.topRow, layout.stack]}>
        <Card style={isSideBySide && styles.options}>
          {children}
          <Choices
            label={t`Format`}
            hideLabel
            options={formats.map((value) => ({ value, label: value.toUpperCase() }))}
            value={format}
            onChange={setWanted}
          />
        </Card>
        <View style={[layout.tightStack, isSideBySide && layout.fill]}>
          {!document && empty}
          {document && !!warning && <Notice tone="warning" message={warning} />}
          {document && (
            <View style={layout.row}>
              <Text variant="strong" role="heading" style={layout.fill}>
                {dotted(t`Preview`, count > 0 && plural(count, { one: '# page', other: '# pages' }))}
              </Text>
              <Button
                label={t`Enlarge`}
                icon="maximize-2"
                kind="plain"
                disabled={!laidOut}
                onPress={() => setEnlarged(true)}
              />
            </View>
          )}
          {document && !laidOut && <ProgressBar fraction={progress} label={t`Laying out the pages`} />}
          {laidOut && (
            <PagePreview
              laidOut={laidOut}
              width={contentWidth - (isSideBySide ? OPTIONS_WIDTH + space.md : 0)}
            />
          )}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({ options: { width: OPTIONS_WIDTH }, bar: { width: '100%' } });
