import { useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { CategoryCard } from '@/components/tests/category-card';
import { Detecting } from '@/components/tests/detecting';
import { TestsHead } from '@/components/tests/tests-head';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/tokens';
import { useApp } from '@/contexts/app-context';
import { CATEGORY_IDS } from '@/data/categories';
import { useFreshAvailability } from '@/hooks/use-fresh-availability';
import { useStartScan } from '@/hooks/use-start-scan';
import type { Category } from '@/lib/model/check';

export function TestsScreen() {
  const availability = useFreshAvailability();
  const { picked, clear } = useStore(useApp().selection);
  const startScan = useStartScan();
  const animated = !useReducedMotion();
  const scroller = useRef<ScrollView>(null);
  const justOpened = useRef<Category>(null);
  /** In the order opened. The newest is the screen's leading card. */
  const [open, setOpen] = useState<Category[]>([]);

  const toggle = (category: Category) => {
    const closing = open.includes(category);
    justOpened.current = closing ? null : category;
    setOpen(closing ? open.filter((other) => other !== category) : [...open, category]);
  };

  // Otherwise a category low on the screen would open out of sight.
  const reveal = (category: Category, { nativeEvent }: LayoutChangeEvent) => {
    if (justOpened.current !== category) return;
    justOpened.current = null;
    scroller.current?.scrollTo({ y: nativeEvent.layout.y - space.xs, animated });
  };

  function run() {
    startScan(picked);
    clear();
  }

  return (
    <Screen
      scrollRef={scroller}
      head={<TestsHead availability={availability} />}
      foot={
        <Button
          label={`Run selected (${picked.length})`}
          disabled={picked.length === 0}
          onPress={run}
        />
      }
    >
      {availability ? (
        CATEGORY_IDS.map((category) => (
          <CategoryCard
            key={category}
            category={category}
            availability={availability}
            expanded={open.includes(category)}
            lead={open.at(-1) === category}
            onToggle={() => toggle(category)}
            onLayout={(event) => reveal(category, event)}
          />
        ))
      ) : (
        <Detecting />
      )}
    </Screen>
  );
}
