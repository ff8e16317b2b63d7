import { type ReactElement, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, type ScrollViewProps, TextInput, type View } from 'react-native';
import { space } from '@/theme/tokens';

type Props = Omit<ScrollViewProps, 'innerViewRef' | 'onLayout' | 'onScroll'>;

/**
 * Scrolls the focused field into view after the keyboard has shrunk the viewport.
 * React Native's iOS ScrollView does so only when it also applies the keyboard inset, which AppShell does.
 */
export function FormScrollView(props: Props): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null) as RefObject<View>;
  const viewport = useRef({ offset: 0, height: 0 });

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      // The callback is not called for a field outside `content`.
      TextInput.State.currentlyFocusedInput()?.measureLayout(
        content.current,
        (_left, top, _width, height) => {
          const minOffset = top + height + space.md - viewport.current.height;
          if (minOffset > viewport.current.offset) scrollView.current?.scrollTo({ y: minOffset });
        },
      );
    });
    return () => subscription.remove();
  }, [content]);

  return (
    <ScrollView
      {...props}
      ref={scrollView}
      innerViewRef={content}
      onLayout={({ nativeEvent }) => (viewport.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (viewport.current.offset = nativeEvent.contentOffset.y)}
    />
  );
}
