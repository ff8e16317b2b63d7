import { t } from '@lingui/core/macro';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BrandMark } from '@/components/BrandMark';
import { pickOne } from '@/components/dialogs/pickers';
import { Icon } from '@/components/Icon';
import { layout } from '@/components/layout';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { termOf } from '@/features/schoolYear/calendar';
import { periodName } from '@/features/schoolYear/periodName';
import { type Day, formatDay } from '@/lib/dates';
import { dotted } from '@/lib/text';
import type { Home } from './home';

const NO_BREAK_SPACE = '\u00a0';

interface Props {
  home: Home;
  today: Day;
  /** Undefined stands for the active year. */
  onYear: (year: string | undefined) => void;
}

export function HomeHeader({ home: { year, years, activeYear }, today, onYear }: Props): ReactElement {
  async function changeYear(): Promise<void> {
    const options = years.map((value) => ({
      value,
      label: value,
      hint: value === activeYear ? t`Active year` : value < activeYear ? t`Archived` : t`Not started`,
    }));
    const picked = await pickOne({ title: t`School year`, icon: 'archive', options, ticked: year.name });
    if (picked) onYear(picked === activeYear ? undefined : picked);
  }

  const heading = (
    <>
      <BrandMark size={44} />
      <View style={layout.fill}>
        <Text variant="title" role="heading">
          {dotted(year.name, year.active && periodName(termOf(year, today)).replace(' ', NO_BREAK_SPACE))}
        </Text>
        <Text variant="small" color="secondary">
          {formatDay(today, 'full')}
        </Text>
      </View>
    </>
  );
  if (years.length === 1) return <View style={layout.row}>{heading}</View>;
  return (
    <Touch aria-label={`${t`School year`}: ${year.name}`} onPress={changeYear} style={layout.row}>
      {heading}
      <Icon name="chevron-down" />
    </Touch>
  );
}
