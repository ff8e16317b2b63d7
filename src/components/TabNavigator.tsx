import { type TabNavigationState, TabRouter, type TabRouterOptions, withLayoutContext } from 'expo-router';
import {
  type EventMapBase,
  type ParamListBase,
  type TabActionHelpers,
  useNavigationBuilder,
} from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Screen, ScreenContainer } from 'react-native-screens';
import { colors } from '@/theme/tokens';
import { layout } from './layout';

export interface TabBarProps {
  activeTab: string;
  openTab: (name: string, params: object) => void;
}

interface Props {
  renderTabBar: (props: TabBarProps) => ReactNode;
  children: ReactNode;
}

function TabLayout({ renderTabBar, children }: Props): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder<
    TabNavigationState<ParamListBase>,
    TabRouterOptions,
    TabActionHelpers<ParamListBase>,
    object,
    EventMapBase
  >(TabRouter, { children, backBehavior: 'none' });

  const activeTab = state.routes[state.index]?.name ?? '';
  const [visitedTabs, setVisitedTabs] = useState([activeTab]);
  if (!visitedTabs.includes(activeTab)) setVisitedTabs([...visitedTabs, activeTab]);

  return (
    <NavigationContent>
      {renderTabBar({ activeTab, openTab: navigation.navigate })}
      <ScreenContainer enabled hasTwoStates style={layout.fill}>
        {state.routes
          .filter(({ name }) => visitedTabs.includes(name))
          .map(({ key, name }) => (
            <Screen
              key={key}
              enabled
              activityState={name === activeTab ? 2 : 0}
              aria-hidden={name !== activeTab}
              style={[StyleSheet.absoluteFill, styles.screen]}
            >
              {descriptors[key]?.render()}
            </Screen>
          ))}
      </ScreenContainer>
    </NavigationContent>
  );
}

/**
 * A layout whose routes are tabs. A tab mounts on its first visit and then keeps its state. Unlike Expo
 * Router's Tabs, it has no headers or transitions, which cost that navigator two more renders per switch.
 */
export const TabNavigator = withLayoutContext(TabLayout);

const styles = StyleSheet.create({ screen: { backgroundColor: colors.page } });
