import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, use, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { space, stroke } from '@/constants/tokens';
import { useReportFootLine } from '@/hooks/use-foot-line';
import { usePalette } from '@/hooks/use-palette';
import { useScrollLock } from '@/hooks/use-scroll-lock';

interface ScreenProps {
  head: ReactNode;
  foot?: ReactNode;
  /** Off for a middle that scrolls itself, such as a list. Give that `screenContentStyle`. */
  scrolls?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

/** A fixed head, a scrolling middle, and actions at the foot. */
export function Screen({ head, foot, scrolls = true, scrollRef, children }: ScreenProps) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const reportFootLine = useReportFootLine();
  const scrollLocked = useScrollLock();
  const [shownHeight, setShownHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  // A rule over the foot shows that the page goes on behind it.
  const rule = {
    borderColor: contentHeight > shownHeight + space.md ? palette.line : 'transparent',
  };
  const safeArea = { paddingTop: insets.top, paddingBottom: aboveTabs ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: palette.ground }]}
    >
      <View style={[styles.fill, safeArea]}>
        <View style={styles.head}>{head}</View>
        {scrolls ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            scrollEnabled={!scrollLocked}
            onLayout={(event) => {
              reportFootLine(event);
              setShownHeight(event.nativeEvent.layout.height);
            }}
            onContentSizeChange={(_, height) => setContentHeight(height)}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill} onLayout={reportFootLine}>
            {children}
          </View>
        )}
        {foot ? <View style={[styles.foot, rule]}>{foot}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  head: { paddingHorizontal: space.page, paddingTop: space.md, paddingBottom: space.sm },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.page,
    paddingTop: space.xs,
    paddingBottom: space.md,
  },
  foot: {
    gap: space.md,
    paddingHorizontal: space.page,
    paddingTop: space.sm,
    paddingBottom: space.lg,
    borderTopWidth: stroke.quiet,
  },
});

export const screenContentStyle = styles.content;
