import { t } from '@lingui/core/macro';
import { View } from 'react-native';
import type { Tone } from '@/theme/tokens';
import { Button, type ButtonKind } from '../Button';
import type { IconName } from '../Icon';
import { LinkRow } from '../rows';
import { Dialog, type DialogHeading, InfoDialog } from './Dialog';
import { openDialog } from './openDialog';

interface Answer<V> {
  value: V;
  label: string;
  kind?: ButtonKind;
}

/** A question with Cancel and the given answers, of which the last is the suggested one. */
export function ask<V>({
  answers,
  ...heading
}: DialogHeading & { answers: Answer<V>[] }): Promise<V | undefined> {
  return openDialog<V>((close) => {
    const cancel = <Button key="cancel" label={t`Cancel`} kind="neutral" onPress={() => close()} grow />;
    const buttons = answers.map(({ value, label, kind }, index) => (
      <Button
        key={label}
        label={label}
        kind={kind ?? (index === answers.length - 1 ? 'filled' : 'outlined')}
        onPress={() => close(value)}
        grow
      />
    ));
    const stacked = <View style={{ flex: 1, gap: 8 }}>{[cancel, ...buttons].reverse()}</View>;
    return (
      <Dialog
        icon="help-circle"
        {...heading}
        onDismiss={close}
        buttons={answers.length > 1 ? stacked : [cancel, ...buttons]}
      />
    );
  });
}

export async function confirm({ action, ...heading }: DialogHeading & { action: string }): Promise<boolean> {
  const kind = heading.tone === 'danger' ? 'danger' : 'filled';
  return (await ask({ ...heading, answers: [{ value: true, label: action, kind }] })) ?? false;
}

/** `message` says what goes with it. */
export function confirmDelete(title: string, message: string): Promise<boolean> {
  return confirm({ title, message, tone: 'danger', icon: 'trash-2', action: t`Delete` });
}

export async function inform(heading: DialogHeading): Promise<void> {
  await openDialog((close) => <InfoDialog {...heading} onClose={close} />);
}

export interface MenuItem {
  label: string;
  hint?: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => unknown;
}

/** A list of actions. Entries that are false are left out. */
export async function showMenu(title: string, items: (MenuItem | false)[]): Promise<void> {
  const chosen = await openDialog<MenuItem>((close) => (
    <InfoDialog title={title} icon="more-horizontal" onClose={close}>
      <View>
        {items.map(
          (item) => item && <LinkRow key={item.label} {...item} aside={null} onPress={() => close(item)} />,
        )}
      </View>
    </InfoDialog>
  ));
  await chosen?.onPress();
}
