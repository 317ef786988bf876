import { useRef } from 'react';
import { Text, type TextProps, type TextStyle, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { themes } from '@/constants/themes';
import { DISCLAIMER, NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';
import { type CategoryReport, NOT_TESTED, type Report } from '@/lib/report/report';
import { countOf } from '@/utils/format';

import { scaled, styles } from './score-card-styles';

/** More untested checks than this are counted, not named. Key parts are always named. */
const MOST_UNTESTED_NAMED = 8;

/** Not the kit's Text, which follows the system's text size. */
function Words({ style, ...rest }: TextProps) {
  return <Text allowFontScaling={false} style={[styles.text, style]} {...rest} />;
}

function Verdict({ report: { score, grade, coverage, failures } }: { report: Report }) {
  return (
    <View style={styles.verdict}>
      {score !== null && <Words style={styles.score}>{score}</Words>}
      <View style={styles.coverage}>
        <View style={[styles.badge, grade && { backgroundColor: GRADES[grade].fill }]}>
          <Words style={styles.grade}>{grade ? GRADES[grade].title : NOT_ENOUGH_TESTS}</Words>
        </View>
        <Words style={[styles.failedCount, failures.length > 0 && styles.fail]}>
          {coverage.failed}
        </Words>
        <Words style={styles.muted}>{coverage.extent}</Words>
      </View>
    </View>
  );
}

function CategoryRow({ category: { icon, shortTitle, bar } }: { category: CategoryReport }) {
  return (
    <View style={styles.category}>
      <Icon name={icon} size={scaled(20)} />
      <Words style={styles.categoryTitle}>{shortTitle}</Words>
      {bar ? (
        <>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${bar.score}%`, backgroundColor: bar.fill }]} />
          </View>
          <Words style={styles.figure}>{bar.score}</Words>
        </>
      ) : (
        <Words style={styles.muted}>{NOT_TESTED}</Words>
      )}
    </View>
  );
}

function Finding({ title, names, tint }: { title: string; names: string[]; tint?: TextStyle }) {
  if (names.length === 0) return null;
  return (
    <Words style={styles.finding}>
      <Words style={[styles.finding, styles.strong, tint]}>{`${title}: `}</Words>
      {names.join(', ')}
    </Words>
  );
}

function Findings({ report: { failures, warnings, untested } }: { report: Report }) {
  const tooMany = untested.length > MOST_UNTESTED_NAMED;
  return (
    <View style={styles.findings}>
      <Finding title="Failed" names={failures.map(({ name }) => name)} tint={styles.fail} />
      {warnings.map(({ id, title, names }) => (
        <Finding key={id} title={title} names={names} tint={styles.warning} />
      ))}
      <Finding
        title={warnings.length > 0 ? 'Also not tested' : NOT_TESTED}
        names={tooMany ? [countOf(untested.length, 'check')] : untested}
      />
      <Words style={styles.disclaimer}>{DISCLAIMER}</Words>
    </View>
  );
}

/** The picture that is shared: the same in any theme, at any text size and on any screen. */
export function ScoreCard({ report, onDrawn }: { report: Report; onDrawn(card: View): void }) {
  const card = useRef<View>(null);
  // Layout is reported a frame before the native views are sure to exist.
  const handOver = () => requestAnimationFrame(() => card.current && onDrawn(card.current));

  return (
    <ThemeProvider theme={themes.light.paper}>
      <View
        ref={card}
        testID="score-card"
        collapsable={false}
        onLayout={handOver}
        style={styles.backdrop}
      >
        <View>
          <View style={styles.shadow} />
          <View style={styles.card}>
            <View style={styles.head}>
              <Mark size={scaled(34)} />
              <Words style={styles.brand}>Onceover</Words>
              <Words style={styles.tag}>{report.scope}</Words>
            </View>
            <View>
              <Words style={styles.model}>{report.deviceModel}</Words>
              <Words style={styles.muted}>{report.systemAndDate}</Words>
              {report.label !== null && (
                <View style={styles.label}>
                  <Words style={styles.tag}>Label</Words>
                  <Words style={styles.labelText}>{report.label}</Words>
                </View>
              )}
            </View>
            <Verdict report={report} />
            <View style={styles.categories}>
              {report.categories.map((category) => (
                <CategoryRow key={category.id} category={category} />
              ))}
            </View>
            <Findings report={report} />
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}
