import {useRef, type ReactNode} from 'react';
import {
  Platform,
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

/** Leaves room for the field's hint or error. */
const CLEARANCE_BELOW_FIELD = 40;
const SCROLL_EVENT_INTERVAL_MS = 16;

type Props = {contentContainerStyle: StyleProp<ViewStyle>; children: ReactNode};

/** Keeps the focused field in view when the keyboard makes this view shorter. */
export function FormScrollView({contentContainerStyle, children}: Props) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const scrollOffset = useRef(0);

  const revealFocusedField = ({nativeEvent}: LayoutChangeEvent) => {
    const visibleHeight = nativeEvent.layout.height;
    // Android's scroll view does this itself.
    if (Platform.OS !== 'ios' || !content.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + CLEARANCE_BELOW_FIELD - visibleHeight;
        if (y > scrollOffset.current) {
          scrollView.current?.scrollTo({y});
        }
      },
    );
  };

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onLayout={revealFocusedField}
      onScroll={({nativeEvent}) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}>
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
