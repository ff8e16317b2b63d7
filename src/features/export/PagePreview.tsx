import { t } from '@lingui/core/macro';
import { type ReactElement, Suspense, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/components/layout';
import { useServices } from '@/hooks/useServices';
import { toHtml } from '@/lib/documents/html';
import { paperSize } from '@/theme/paper';
import { colors, radius } from '@/theme/tokens';
import type { LaidOut } from './deliver';

/** The pages fitted to `width`, or without it at their real size, filling the screen. */
export function PagePreview({ laidOut, width }: { laidOut: LaidOut; width?: number }): ReactElement {
  const { Preview } = useServices().devices;
  const html = useMemo(() => toHtml(laidOut.document.title, laidOut.pages, width), [laidOut, width]);
  const sheet = paperSize(laidOut.pages.length === 1 && !!laidOut.pages[0]?.landscape);
  const size = width ? [styles.fitted, { height: (width * sheet.height) / sheet.width }] : layout.fill;
  return (
    <View style={[styles.ground, size]}>
      <Suspense>
        <Preview html={html} label={t`Preview`} />
      </Suspense>
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { overflow: 'hidden', backgroundColor: colors.softBorder },
  fitted: { borderRadius: radius.small },
});
