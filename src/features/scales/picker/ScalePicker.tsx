import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Dialog } from '@/components/dialogs/Dialog';
import { type Close, openDialog } from '@/components/dialogs/openDialog';
import { CheckRow, LinkRow } from '@/components/rows';
import { Text } from '@/components/Text';
import type { Language } from '@/lib/i18n';
import { type ReadyScale, readyScales } from '../library/readyScales';
import type { Scale, ScaleDraft } from '../scale';
import { scaleOutline } from '../wording';
import { ReadyScalePreview } from './ReadyScalePreview';

export type ScaleChoice = { scaleId: string } | { draft: ScaleDraft } | 'new';

interface Props {
  own: Scale[];
  grade: number;
  currentId?: string | null;
  close: Close<ScaleChoice>;
}

export function ScalePicker({ own, grade, currentId, close }: Props): ReactElement {
  const [showsAll, setShowsAll] = useState(false);
  const all = readyScales(i18n.locale as Language);
  const offered = all.filter(({ grades: [from, to] }) => showsAll || (from <= grade && grade <= to));

  async function preview(scale: ReadyScale): Promise<void> {
    if (await openDialog<true>((done) => <ReadyScalePreview scale={scale} close={done} />))
      close({ draft: scale.draft });
  }

  const buttons = (
    <>
      <Button label={t`Close`} kind="neutral" onPress={() => close()} grow />
      <Button label={t`New scale`} icon="plus" onPress={() => close('new')} grow />
    </>
  );
  return (
    <Dialog title={t`Choose a scale`} icon="check-square" onDismiss={close} buttons={buttons}>
      {own.length > 0 && (
        <View role="radiogroup" aria-label={t`Scales`}>
          {own.map((scale) => (
            <CheckRow
              key={scale.id}
              role="radio"
              label={scale.name}
              hint={scaleOutline(scale)}
              checked={scale.id === currentId}
              onChange={() => close({ scaleId: scale.id })}
            />
          ))}
        </View>
      )}
      <View>
        <Text variant="heading" role="heading">
          {showsAll ? t`Ready scales` : t`Ready scales for grade ${grade}`}
        </Text>
        <Text variant="small" color="muted">{t`Starting points that you can edit, not ministry forms.`}</Text>
      </View>
      <View>
        {offered.map((scale) => (
          <LinkRow
            key={scale.key}
            label={scale.draft.name}
            hint={scaleOutline(scale.draft)}
            onPress={() => preview(scale)}
          />
        ))}
      </View>
      {offered.length < all.length && (
        <Button label={t`Show all grades`} kind="plain" onPress={() => setShowsAll(true)} />
      )}
    </Dialog>
  );
}
