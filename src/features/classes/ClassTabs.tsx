import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { PageFrame, PageHeader } from '@/components/Page';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { useActiveYear } from '@/features/schoolYear/useActiveYear';
import { useLayout } from '@/hooks/useLayout';
import { dotted } from '@/lib/text';
import { colors } from '@/theme/tokens';
import { useClass, useClassId } from './useClass';

const OPTIONS = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

function ClassBar({ classId, state, navigation }: BottomTabBarProps & { classId: string }): ReactElement {
  const schoolClass = useClass(classId).data;
  const activeYear = useActiveYear().data;
  const { isShort, isWide } = useLayout();
  const isOneLine = isShort && isWide;
  const inactiveYear = schoolClass?.year.active === false && schoolClass.schoolYear;

  const tabs: Tab<string>[] = [
    { value: 'students', label: t`Students`, icon: 'users' },
    { value: 'assess', label: t`Assess`, icon: 'check-square' },
    { value: 'tasks', label: t`Tasks`, icon: 'clipboard' },
    { value: 'plan', label: t`Plan`, icon: 'calendar' },
    { value: 'reports', label: t`Reports`, icon: 'bar-chart-2' },
  ];
  const bar = (
    <UnderlineTabs
      tabs={tabs}
      value={state.routes[state.index]?.name ?? ''}
      onChange={(name) => navigation.navigate(name, { classId })}
    />
  );

  return (
    <View>
      <PageHeader
        title={schoolClass?.name ?? ''}
        subtitle={isOneLine ? '' : dotted(schoolClass?.subject, inactiveYear)}
        actions={
          <>
            {isOneLine && <View style={styles.inline}>{bar}</View>}
            {schoolClass && activeYear && schoolClass.schoolYear < activeYear.name && (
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
      {!isOneLine && bar}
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
