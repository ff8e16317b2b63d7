import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touch } from '@/components/Touch';
import { colors, radius, shadows, space } from '@/theme/tokens';

/** The room that a list leaves at its end, so that the bar covers nothing. */
export const BAR_CLEARANCE = 84;

function BarLink({ label, icon, href }: { label: string; icon: IconName; href: string }): ReactElement {
  return (
    <Touch aria-label={label} onPress={() => router.push(href)} style={styles.link}>
      <Icon name={icon} color={colors.onDark} />
      <Text variant="tag" color="onDark" maxFontSizeMultiplier={1}>
        {label}
      </Text>
    </Touch>
  );
}

export const HomeBar = memo(function HomeBar({ year }: { year: string }): ReactElement {
  return (
    <View style={styles.dock}>
      <View style={styles.bar}>
        <BarLink label={t`Search`} icon="search" href={`/search?year=${year}`} />
        <BarLink label={t({ message: 'Timetable', context: 'short' })} icon="clock" href="/timetable" />
        <Touch aria-label={t`New class`} onPress={() => router.push('/class/new')} style={styles.add}>
          <Icon name="plus" size={26} color={colors.onDark} />
        </Touch>
        <BarLink label={t`Overall`} icon="bar-chart-2" href={`/overall?year=${year}`} />
        <BarLink label={t`Settings`} icon="settings" href="/settings" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  dock: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    alignItems: 'center',
    paddingTop: 20,
    pointerEvents: 'box-none',
  },
  bar: {
    width: '100%',
    maxWidth: 420,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
    borderRadius: 26,
    backgroundColor: colors.navy,
    boxShadow: shadows.floating,
  },
  link: { flex: 1, alignItems: 'center', gap: 2 },
  add: {
    width: 60,
    height: 60,
    top: -16,
    alignItems: 'center',
    borderRadius: radius.round,
    borderWidth: 4,
    borderColor: colors.page,
    backgroundColor: colors.primary,
  },
});
