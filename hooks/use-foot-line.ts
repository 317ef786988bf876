import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { createStore, useStore } from 'zustand';

const footLine = createStore(() => 0);

/** How far down the screen in view its foot, or else the tabs, begin. A toast stays above it. */
export const useFootLine = () => useStore(footLine);

/** Gives the `onLayout` of a screen's middle. */
export function useReportFootLine() {
  const navigation = use(NavigationContext);
  const ownLine = useRef(0);

  useEffect(
    () => navigation?.addListener('focus', () => footLine.setState(ownLine.current)),
    [navigation],
  );

  return ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    // A screen that is out of view may be laid out with no size.
    if (layout.width === 0) return;
    ownLine.current = layout.y + layout.height;
    if (navigation?.isFocused()) footLine.setState(ownLine.current);
  };
}
