import { type ReactNode, useRef } from 'react';
import { Text, type TextProps, type TextStyle, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';

import { Icon } from '@/components/ui/icon';
import { Mark } from '@/components/ui/mark';
import { ON_FILL } from '@/constants/palettes';
import { themes } from '@/constants/themes';
import { DISCLAIMER, NOT_ENOUGH_TESTS } from '@/constants/wording';
import { GRADES } from '@/data/grades';
import { HEADLINES } from '@/data/headlines';
import { LIST_TITLES } from '@/lib/report/lists';
import { BEYOND_TITLE, type CategoryReport, type Report } from '@/lib/report/report';
import { midSentence } from '@/utils/format';
import { flattenText } from '@/utils/user-text';

import { scaled, styles } from './score-card-styles';
import { Segments } from './segments';

/** More lesser checks than this are counted, not named. */
const MOST_UNTESTED_NAMED = 14;

/** Not the kit's Text, which follows the system's text size. */
function Words({ style, ...rest }: TextProps) {
  return <Text allowFontScaling={false} style={[styles.text, style]} {...rest} />;
}

function Band({ headline: { kind, detail } }: Pick<Report, 'headline'>) {
  const { title, icon, fill } = HEADLINES[kind];
  return (
    <View style={[styles.band, { backgroundColor: fill }]}>
      <Icon name={icon} size={scaled(28)} colour={ON_FILL} />
      <View style={styles.rest}>
        <Words style={styles.headline}>{title}</Words>
        <Words>{detail}</Words>
      </View>
    </View>
  );
}

function Score({ report: { score, grade, coverage, lists } }: { report: Report }) {
  return (
    <View style={styles.verdict}>
      {score !== null && <Words style={styles.score}>{score}</Words>}
      <View style={styles.coverage}>
        <View style={[styles.badge, grade && { backgroundColor: GRADES[grade].fill }]}>
          <Words style={styles.grade}>{grade ? GRADES[grade].title : NOT_ENOUGH_TESTS}</Words>
        </View>
        <Words style={[styles.failedCount, lists.failed.length > 0 && styles.fail]}>
          {coverage.failed}
        </Words>
        <Words style={styles.muted}>{coverage.extent}</Words>
      </View>
    </View>
  );
}

function CategoryRow({
  category: { icon, shortTitle, tested, bar },
}: {
  category: CategoryReport;
}) {
  return (
    <View style={styles.category}>
      <Icon name={icon} size={scaled(20)} />
      <View style={styles.categoryWords}>
        <Words style={styles.categoryTitle}>{shortTitle}</Words>
        <Words style={styles.tested}>{tested}</Words>
      </View>
      {bar && (
        <>
          <View style={styles.rest}>
            <Segments segments={bar.segments} scale={scaled(1)} />
          </View>
          <Words style={styles.figure}>{bar.figure}</Words>
        </>
      )}
    </View>
  );
}

function Paragraph({
  title,
  tint,
  children,
}: {
  title: string;
  tint?: TextStyle;
  children: ReactNode;
}) {
  if (!children) return null;
  return (
    <Words style={styles.finding}>
      <Words style={[styles.finding, styles.strong, tint]}>{`${title}: `}</Words>
      {children}
    </Words>
  );
}

function Lists({ report: { lists, leftOut, beyond } }: { report: Report }) {
  const briefs = (list: keyof typeof lists) => lists[list].map(({ brief }) => brief);
  const { key, others } = leftOut;
  const lesser = others.length > MOST_UNTESTED_NAMED ? [`and ${others.length} more`] : others;

  return (
    <View style={styles.findings}>
      <Paragraph title={LIST_TITLES.failed} tint={styles.fail}>
        {briefs('failed').join(', ')}
      </Paragraph>
      <Paragraph title={LIST_TITLES.flawed} tint={styles.warning}>
        {briefs('flawed').join(', ')}
      </Paragraph>
      {lists.disowned.map(({ id, title, badge, evidence }) => (
        <Paragraph key={id} title={title} tint={badge ? styles.warning : undefined}>
          {midSentence(evidence)}
        </Paragraph>
      ))}
      <Paragraph title={LIST_TITLES.untested}>
        {[...key, ...briefs('untested'), ...lesser].join(', ')}
      </Paragraph>
      <Words style={styles.disclaimer}>
        {`${BEYOND_TITLE}: ${beyond.map(({ title }) => midSentence(title)).join(', ')}.`}
      </Words>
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
              <Words style={styles.model}>{report.phone}</Words>
              <Words style={styles.muted}>{report.systemAndDate}</Words>
              {report.label !== null && (
                <View style={styles.label}>
                  <Words style={styles.tag}>Label</Words>
                  <Words style={styles.rest}>{flattenText(report.label)}</Words>
                </View>
              )}
            </View>
            <Band headline={report.headline} />
            <Score report={report} />
            <View style={styles.categories}>
              {report.categories.map((category) => (
                <CategoryRow key={category.id} category={category} />
              ))}
            </View>
            <Lists report={report} />
          </View>
        </View>
      </View>
    </ThemeProvider>
  );
}
