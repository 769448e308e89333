import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {Platform} from 'react-native';
import {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TRANSITION_DURATION_MS = 180;
const SLIDE_DISTANCE = 64;

/** Keeps the sheet mounted until its exit animation has ended. */
export function useSheetTransition(isVisible: boolean, onHidden?: () => void) {
  const [isMounted, setIsMounted] = useState(isVisible);
  const isPresented = useRef(false);
  const progress = useSharedValue(0);
  if (isVisible && !isMounted) {
    setIsMounted(true);
  }

  const unmountSheet = useEffectEvent(() => {
    setIsMounted(false);
    // Modal never calls onDismiss on Android, nor on iOS if UIKit refused to present it.
    if (Platform.OS === 'android' || !isPresented.current) {
      onHidden?.();
    }
    isPresented.current = false;
  });

  useEffect(() => {
    if (!isMounted) {
      return;
    }
    progress.set(
      withTiming(isVisible ? 1 : 0, {duration: TRANSITION_DURATION_MS}),
    );
    if (!isVisible) {
      const timer = setTimeout(unmountSheet, TRANSITION_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isMounted, isVisible, progress]);

  const backdropStyle = useAnimatedStyle(() => ({opacity: progress.get()}));
  const sheetStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (1 - progress.get()) * SLIDE_DISTANCE}],
  }));

  const markPresented = () => {
    isPresented.current = true;
  };

  return {isMounted, markPresented, backdropStyle, sheetStyle};
}
