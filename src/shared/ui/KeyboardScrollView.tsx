import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useRef,
  useState,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type StyleProp,
  StyleSheet,
  TextInput,
  type View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '@/src/shared/theme/tokens';
import { Fold, FoldContext } from '@/src/shared/ui/fold';

/** Leaves room for the hint or error below the input. */
const INPUT_MARGIN = spacing.extraLarge;

type KeyboardScrollViewProps = {
  contentStyle?: StyleProp<ViewStyle>;
  scrollResetKey?: string;
  children: ReactNode;
};

/**
 * Keeps the focused input visible after a KeyboardAvoidingView has shortened this view. Android's
 * scroll view does that itself on a size change; iOS does not for a multiline input.
 */
export function KeyboardScrollView({
  contentStyle,
  scrollResetKey,
  children,
}: KeyboardScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewportRef = useRef({ offsetY: 0, height: 0 });
  const previousResetKeyRef = useRef(scrollResetKey);
  const [fold] = useState(() => new Fold());

  useEffect(() => {
    function scrollToInput(_left: number, top: number, _width: number, height: number): void {
      const minOffsetY = top + height + INPUT_MARGIN - viewportRef.current.height;
      if (minOffsetY > viewportRef.current.offsetY)
        scrollViewRef.current?.scrollTo({ y: minOffsetY });
    }

    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!contentRef.current) return;
      // measureLayout does not call scrollToInput for an input of another screen.
      TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, scrollToInput);
    });
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (previousResetKeyRef.current === scrollResetKey) return;
    previousResetKeyRef.current = scrollResetKey;
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offsetY = nativeEvent.contentOffset.y;
        fold.lowerTo(Infinity);
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        fold.lowerTo(nativeEvent.layout.y + nativeEvent.layout.height);
      }}
      contentContainerStyle={[styles.content, contentStyle]}
    >
      <FoldContext value={fold}>{children}</FoldContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
