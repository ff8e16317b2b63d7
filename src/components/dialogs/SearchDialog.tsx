import { t } from '@lingui/core/macro';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { LIMITS } from '@/config/limits';
import { matchesSearch, tidyLine } from '@/lib/text';
import type { Option } from '../fields/Select';
import { SearchField } from '../fields/TextField';
import { CheckRow } from '../rows';
import { Text } from '../Text';
import { InfoDialog } from './Dialog';
import type { Close } from './openDialog';

const MOST_SHOWN = 40;

interface Props {
  title: string;
  options: Option<string>[];
  value: string | null;
  /** Whether what is typed may itself be the answer. */
  allowsOwn?: boolean;
  /** Null stands for "None". */
  close: Close<string | null>;
}

/** Picks one of many by typing a part of it. */
export function SearchDialog({ title, options, value, allowsOwn, close }: Props): ReactElement {
  const [search, setSearch] = useState('');
  const typed = tidyLine(search);
  const matches = options.filter(({ label }) => matchesSearch(label, typed));
  const more = matches.length - MOST_SHOWN;
  const shown: Option<string | null>[] = [
    ...(typed ? [] : [{ value: null, label: t`None` }]),
    ...matches.slice(0, MOST_SHOWN),
    ...(typed && allowsOwn ? [{ value: typed, label: t`Use “${typed}”` }] : []),
  ];
  return (
    <InfoDialog title={title} icon="search" onClose={() => close()}>
      <SearchField
        label={allowsOwn ? t`Search, or type your own` : t`Search`}
        value={search}
        onChangeText={setSearch}
        maxLength={LIMITS.title}
      />
      <View role="radiogroup" aria-label={title}>
        {shown.map((option) => (
          <CheckRow
            key={option.label}
            role="radio"
            label={option.label}
            checked={option.value === value}
            onChange={() => close(option.value)}
          />
        ))}
      </View>
      {more > 0 && <Text variant="small" color="muted">{t`${more} more. Type to narrow the list.`}</Text>}
      {shown.length === 0 && <Text variant="small" color="muted">{t`Nothing matches.`}</Text>}
    </InfoDialog>
  );
}
