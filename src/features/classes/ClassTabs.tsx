import { t } from '@lingui/core/macro';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconButton } from '@/components/Button';
import { PageFrame, PageHeader } from '@/components/Page';
import { type TabBarProps, TabNavigator } from '@/components/TabNavigator';
import { type Tab, UnderlineTabs } from '@/components/UnderlineTabs';
import { useLayout } from '@/hooks/useLayout';
import { useRead } from '@/hooks/useRead';
import { dotted } from '@/lib/text';
import { buildClassHeaderRead, useClassId } from './useClass';

/** `tabBar` is given when the tabs share the header's row. */
const ClassHeader = memo(function ClassHeader({
  classId,
  tabBar,
}: {
  classId: string;
  tabBar?: ReactElement;
}): ReactElement {
  const [schoolClass, activeYear] = useRead(...buildClassHeaderRead(classId)).data ?? [];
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

function ClassBar({ classId, activeTab, openTab }: TabBarProps & { classId: string }): ReactElement {
  const { isShort, isWide } = useLayout();
  const tabs: Tab<string>[] = [
    { value: 'students', label: t`Students`, icon: 'users' },
    { value: 'assess', label: t`Assess`, icon: 'check-square' },
    { value: 'tasks', label: t`Tasks`, icon: 'clipboard' },
    { value: 'plan', label: t`Plan`, icon: 'calendar' },
    { value: 'reports', label: t`Reports`, icon: 'bar-chart-2' },
  ];
  const tabBar = (
    <UnderlineTabs tabs={tabs} value={activeTab} onChange={(name) => openTab(name, { classId })} />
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
      <TabNavigator renderTabBar={(props) => <ClassBar {...props} classId={classId} />} />
    </PageFrame>
  );
}

const styles = StyleSheet.create({ inline: { flex: 5 } });
