import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { toggled } from '@/lib/collections';
import type { Option } from '../fields/Select';
import { CheckRow } from '../rows';
import { type DialogHeading, FormDialog, InfoDialog } from './Dialog';
import { type Close, openDialog } from './openDialog';

interface ListProps {
  options: Option<string>[];
  values: string[];
  onChange: (values: string[]) => void;
}

/** Tick boxes under a "Select all". Values keep the options' order. */
export function CheckList({ options, values, onChange }: ListProps): ReactElement {
  const all = options.map((option) => option.value);
  const toggle = (value: string): void => {
    const next = toggled(values, value);
    onChange(all.filter((other) => next.includes(other)));
  };
  return (
    <View>
      {all.length > 1 && (
        <CheckRow
          label={t`Select all`}
          checked={all.every((value) => values.includes(value))}
          onChange={(on) => onChange(on ? all : [])}
        />
      )}
      {options.map(({ value, ...wording }) => (
        <CheckRow key={value} {...wording} checked={values.includes(value)} onChange={() => toggle(value)} />
      ))}
    </View>
  );
}

interface ManyProps extends DialogHeading {
  options: Option<string>[];
  ticked?: string[];
  action: string;
}

function ManyDialog({
  options,
  ticked = [],
  action,
  close,
  ...heading
}: ManyProps & { close: Close<string[]> }): ReactElement {
  const [values, setValues] = useState(ticked);
  return (
    <FormDialog
      {...heading}
      submitLabel={action}
      canSubmit={values.length > 0}
      onSubmit={() => close(values)}
      onCancel={close}
    >
      <CheckList options={options} values={values} onChange={setValues} />
    </FormDialog>
  );
}

export function pickMany(props: ManyProps): Promise<string[] | undefined> {
  return openDialog<string[]>((close) => <ManyDialog {...props} close={close} />);
}

export function pickOne({
  options,
  ticked,
  ...heading
}: DialogHeading & { options: Option<string>[]; ticked?: string }): Promise<string | undefined> {
  return openDialog<string>((close) => (
    <InfoDialog {...heading} onClose={close}>
      <View role="radiogroup" aria-label={heading.title}>
        {options.map(({ value, ...wording }) => (
          <CheckRow
            key={value}
            role="radio"
            {...wording}
            checked={value === ticked}
            onChange={() => close(value)}
          />
        ))}
      </View>
    </InfoDialog>
  ));
}
