import { t } from '@lingui/core/macro';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { colors, radius, shadows, space, type Tone, tones } from '@/theme/tokens';
import { Button } from '../Button';
import { FormScrollView } from '../FormScrollView';
import { type IconName, IconTile } from '../Icon';
import { layout } from '../layout';
import { TONE_ICONS } from '../Notice';
import { Text } from '../Text';

export interface DialogHeading {
  title: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
}

interface Props extends DialogHeading {
  /** Called for a tap outside and for Android's back button. A form leaves it out. */
  onDismiss?: () => void;
  buttons: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  title,
  message,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  onDismiss,
  buttons,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  function dismiss(): boolean {
    Keyboard.dismiss();
    onDismiss?.();
    return true;
  }

  useHardwareBack(dismiss);
  useEffect(() => AccessibilityInfo.announceForAccessibility(title), [title]);

  return (
    <View style={[styles.scrim, { paddingTop: top + space.lg, paddingBottom: bottom + space.lg }]}>
      <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
      <View
        role="dialog"
        aria-modal
        onAccessibilityEscape={dismiss}
        aria-label={title}
        style={[styles.card, { borderColor: tones[tone].border }]}
      >
        <FormScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={styles.content}
        >
          <View style={styles.heading}>
            <IconTile name={icon} tone={tone} round />
            <Text variant={title.length > 60 ? 'strong' : 'section'} role="heading" style={layout.fill}>
              {title}
            </Text>
          </View>
          {!!message && <Text color="secondary">{message}</Text>}
          {children}
        </FormScrollView>
        <View style={[layout.wrap, styles.buttons]}>{buttons}</View>
      </View>
    </View>
  );
}

interface FormProps extends DialogHeading {
  submitLabel?: string;
  canSubmit?: boolean;
  onSubmit: () => unknown;
  onCancel: () => void;
  children: ReactNode;
}

/** Closes only by its buttons, so that a stray tap loses nothing typed. */
export function FormDialog({
  submitLabel = t`Save`,
  canSubmit = true,
  onSubmit,
  onCancel,
  ...dialog
}: FormProps): ReactElement {
  const buttons = (
    <>
      <Button label={t`Cancel`} kind="neutral" onPress={() => onCancel()} grow />
      <Button
        label={submitLabel}
        kind={dialog.tone === 'danger' ? 'danger' : 'filled'}
        disabled={!canSubmit}
        onPress={onSubmit}
        grow
      />
    </>
  );
  return <Dialog {...dialog} buttons={buttons} />;
}

/** Shows something; any way out closes it. */
export function InfoDialog({
  onClose,
  ...dialog
}: DialogHeading & { onClose: () => void; children?: ReactNode }): ReactElement {
  return (
    <Dialog
      {...dialog}
      onDismiss={onClose}
      buttons={<Button label={t`Close`} kind="neutral" onPress={() => onClose()} grow />}
    />
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    backgroundColor: colors.scrim,
  },
  card: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    borderRadius: radius.dialog,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  content: { gap: space.md, padding: space.lg, paddingBottom: space.xs },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  buttons: { padding: space.lg, paddingTop: space.md },
});
