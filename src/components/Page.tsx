import { t } from '@lingui/core/macro';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayout } from '@/hooks/useLayout';
import { useStepBack } from '@/hooks/useStepBack';
import { goBack } from '@/lib/navigation';
import { colors, PAGE_MAX_WIDTH, space } from '@/theme/tokens';
import { IconButton } from './Button';
import { FormScrollView } from './FormScrollView';
import { layout } from './layout';
import { Text } from './Text';

/** The page colour, clear of the notch and the home bar. */
export function PageFrame({ children }: { children: ReactNode }): ReactElement {
  const { top, right, bottom, left } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        { paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left },
      ]}
    >
      {children}
    </View>
  );
}

interface HeaderProps {
  title: string;
  /** One muted line of context. */
  subtitle?: string;
  actions?: ReactNode;
  /** Returns to the previous step of this route, instead of leaving the route. */
  onBack?: () => void;
}

export const PageHeader = memo(function PageHeader({
  title,
  subtitle,
  actions,
  onBack,
}: HeaderProps): ReactElement {
  const { gutter } = useLayout();
  useStepBack(onBack);
  return (
    <View style={[styles.column, styles.header, { paddingHorizontal: gutter - 14 }]}>
      <IconButton icon="arrow-left" label={t`Back`} color="text" onPress={onBack ?? goBack} />
      <View style={[layout.fill, !actions && styles.titleWithoutActions]}>
        {!!title && (
          <Text variant="title" role="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {!!subtitle && (
          <Text variant="small" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
});

interface BodyProps {
  /** False where the content is a list, which scrolls and pads itself. */
  scroll?: boolean;
  /** The main action, kept low on the screen. Give its buttons `grow`. */
  footer?: ReactNode;
  children: ReactNode;
}

export function PageBody({ scroll = true, footer, children }: BodyProps): ReactElement {
  const sides = { paddingHorizontal: useLayout().gutter };
  return (
    <View style={layout.fill}>
      {scroll ? (
        <FormScrollView
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
          contentContainerStyle={[styles.column, styles.content, sides]}
        >
          {children}
        </FormScrollView>
      ) : (
        <View style={[styles.column, layout.fill]}>{children}</View>
      )}
      {!!footer && (
        <View style={styles.footer}>
          <View style={[styles.column, layout.wrap, sides]}>{footer}</View>
        </View>
      )}
    </View>
  );
}

export function Page({ scroll, footer, children, ...header }: HeaderProps & BodyProps): ReactElement {
  return (
    <PageFrame>
      <PageHeader {...header} />
      <PageBody scroll={scroll} footer={footer}>
        {children}
      </PageBody>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.page, overflow: 'hidden' },
  column: { width: '100%', maxWidth: PAGE_MAX_WIDTH, alignSelf: 'center' },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingVertical: space.xs },
  titleWithoutActions: { paddingRight: space.md },
  content: { gap: space.md, paddingTop: space.md, paddingBottom: space.xl },
  footer: {
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: colors.softBorder,
    backgroundColor: colors.card,
  },
});
