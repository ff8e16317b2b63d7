import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';

/** The arrangements that every screen uses. */
export const layout = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  grow: { flexGrow: 1, flexShrink: 1 },
  shrink: { flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  tightRow: { flexDirection: 'row', alignItems: 'center' },
  topRow: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  stack: { gap: space.md },
  tightStack: { gap: space.xs },
  centredText: { textAlign: 'center' },
  hidden: { display: 'none' },
});
