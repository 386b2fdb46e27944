import { useRef, type ReactNode } from 'react';
import { View, type GestureResponderEvent } from 'react-native';

const SWIPE_DISTANCE = 32;

interface Props {
  /** 1 is a swipe to the left, which turns to the next page, and -1 is a swipe back. */
  onSwipe: (direction: 1 | -1) => void;
  children: ReactNode;
}

/** Lets taps through to its children, and takes a touch over once it has moved far sideways. */
export function SwipeArea({ onSwipe, children }: Props) {
  const startRef = useRef(0);
  const travelOf = (event: GestureResponderEvent) => event.nativeEvent.pageX - startRef.current;
  const isSwipe = (event: GestureResponderEvent) => Math.abs(travelOf(event)) > SWIPE_DISTANCE;

  return (
    <View
      onStartShouldSetResponderCapture={(event) => {
        startRef.current = event.nativeEvent.pageX;
        return false;
      }}
      onMoveShouldSetResponderCapture={isSwipe}
      onResponderTerminationRequest={() => false}
      onResponderRelease={(event) => {
        if (isSwipe(event)) onSwipe(travelOf(event) < 0 ? 1 : -1);
      }}
    >
      {children}
    </View>
  );
}
