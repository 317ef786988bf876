import { useRef } from 'react';
import { type GestureResponderEvent, StyleSheet, View, type ViewProps } from 'react-native';

import type { Finger } from '@/lib/trials/display/edge-grid';

interface TouchAreaProps extends Pick<ViewProps, 'testID' | 'onLayout'> {
  onFingers(fingers: Finger[]): void;
}

/** Keeps a browser from scrolling or zooming. Phones ignore it. */
const NO_PANNING = { touchAction: 'none' } as ViewProps['style'];

/** An empty sheet over its parent, which reports touches from its own top left corner. */
export function TouchArea({ onFingers, ...rest }: TouchAreaProps) {
  const corner = useRef({ x: 0, y: 0 });

  // Not by `locationX`: during a drag, Android measures that from whichever view the finger is over.
  function report({ nativeEvent }: GestureResponderEvent) {
    const { x, y } = corner.current;
    onFingers(
      nativeEvent.touches.map(({ identifier: id, pageX, pageY }) => ({
        id,
        x: pageX - x,
        y: pageY - y,
      })),
    );
  }

  function begin(event: GestureResponderEvent) {
    const { pageX, pageY, locationX, locationY } = event.nativeEvent;
    corner.current = { x: pageX - locationX, y: pageY - locationY };
    report(event);
    // On Android, true keeps a scroll view from taking the gesture.
    return true;
  }

  return (
    <View
      style={[StyleSheet.absoluteFill, NO_PANNING]}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={begin}
      onResponderStart={report}
      onResponderMove={report}
      onResponderEnd={report}
      onResponderTerminate={() => onFingers([])}
      {...rest}
    />
  );
}
