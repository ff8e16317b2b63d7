import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { PageFrame, PageHeader } from '@/components/Page';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { getActiveYear } from '@/features/schoolYear/repository';
import { useLayout } from '@/hooks/useLayout';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/text';
import { colors } from '@/theme/tokens';
import { getClass } from './repository';
import { useClassId } from './useClass';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

/** `tabBar` is given when the tabs share the header's row. */
const ClassHeader = memo(function ClassHeader({
  classId,
  tabBar,
}: {
  classId: string;
  tabBar?: ReactElement;
}): ReactElement {
  const [schoolClass, activeYear] =
    useRead(['classHeader', classId], (db) => Promise.all([getClass(db, classId), getActiveYear(db)])).data ??
    [];
  const inactiveYear = schoolClass?.year.active === false && schoolClass.schoolYear;
  return (
    <PageHeader
      title={schoolClass?.name ?? ''}
      subtitle={tabBar ? '' : dotted(schoolClass?.subject, inactiveYear)}
      actions={
        <>
          {tabBar && <View style={styles.inline}>{tabBar}</View>}
          {activeYear && schoolClass && schoolClass.schoolYear < activeYear.name && (
            <Badge label={t`Archived`} tone="warning" />
          )}
          <IconButton
            icon="printer"
            label={t`Export`}
            onPress={() => router.push(`/class/${classId}/export`)}
          />
          <IconButton
            icon="edit-2"
            label={t`Edit class`}
            onPress={() => router.push(`/class/${classId}/edit`)}
          />
        </>
      }
    />
  );
});

function ClassBar({ classId, state, navigation }: BottomTabBarProps & { classId: string }): ReactElement {
  const { isShort, isWide } = useLayout();
  const tabs: Tab<string>[] = [
    { value: 'students', label: t`Students`, icon: 'users' },
    { value: 'assess', label: t`Assess`, icon: 'check-square' },
    { value: 'tasks', label: t`Tasks`, icon: 'clipboard' },
    { value: 'plan', label: t`Plan`, icon: 'calendar' },
    { value: 'reports', label: t`Reports`, icon: 'bar-chart-2' },
  ];
  const tabBar = (
    <UnderlineTabs
      tabs={tabs}
      value={state.routes[state.index]?.name ?? ''}
      onChange={(name) => navigation.navigate(name, { classId })}
    />
  );

  if (isShort && isWide) return <ClassHeader classId={classId} tabBar={tabBar} />;
  return (
    <View>
      <ClassHeader classId={classId} />
      {tabBar}
    </View>
  );
}

export function ClassTabs(): ReactElement {
  const classId = useClassId();
  return (
    <PageFrame>
      <Tabs
        backBehavior="none"
        screenOptions={{ ...OPTIONS, tabBarPosition: 'top' }}
        tabBar={(props) => <ClassBar {...props} classId={classId} />}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ inline: { flex: 5 } });
