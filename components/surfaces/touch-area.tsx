import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from 'react-native';

export interface Finger {
  x: number;
  y: number;
}

interface TouchAreaProps extends Pick<ViewProps, 'testID' | 'onLayout'> {
  onFingers(fingers: Finger[]): void;
}

/** An empty sheet over its parent, so that every touch is measured from the same corner. */
export function TouchArea({ onFingers, ...rest }: TouchAreaProps) {
  function report({ nativeEvent }: GestureResponderEvent) {
    onFingers(
      nativeEvent.touches.map(({ locationX, locationY }) => ({ x: locationX, y: locationY })),
    );
    // On Android, true keeps a scroll view from taking the gesture.
    return true;
  }

  return (
    <View
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={report}
      onResponderStart={report}
      onResponderMove={report}
      onResponderEnd={report}
      onResponderTerminate={() => onFingers([])}
      {...rest}
    />
  );
}
