import { type ReactElement, type ReactNode, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { openDialogs } from './openDialog';

/** Dialogs are plain views over the app, not native modals: iOS cannot present two of those, or a share sheet beside one. */
export function DialogHost({ children }: { children: ReactNode }): ReactElement {
  const dialogs = useSyncExternalStore(openDialogs.subscribe, openDialogs.get);
  // A dialog that crashed must not come back with the app.
  useEffect(() => () => openDialogs.set([]), []);
  return (
    <View style={layout.fill}>
      <View style={layout.fill} collapsable={false} aria-hidden={dialogs.length > 0}>
        {children}
      </View>
      {dialogs.map(({ key, content }, index) => (
        <View key={key} style={[StyleSheet.absoluteFill, index < dialogs.length - 1 && layout.hidden]}>
          {content}
        </View>
      ))}
    </View>
  );
}
