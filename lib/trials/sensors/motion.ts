import type { Vector } from '@/lib/model/hardware';
import { describeMeasure, describeMeasured, type Measured } from '@/lib/model/measures';
import { distance, length, origin, type Point } from '@/lib/signals/points';
import { formatNumber } from '@/utils/format';

import type { Readout } from '../readout';
import type { Scene } from '../scene';
import type { Rig, Trial } from '../trial';
import { listen } from '../watching';
import { type Evidence, MOTION_SENSORS, type MotionSensor } from './motion-evidence';
import { findingFor, MOVES, UNMOVED } from './motion-findings';
import { createMotionWatch, JUDGING_MS } from './motion-watch';
import type { MotionFigures } from './scenes';

const toPoint = ({ x, y, z }: Vector): Point => [x, y, z];
const toVectors = (values: number[]) =>
  values.flatMap((x, at) => (at % 3 ? [] : { x, y: values[at + 1] ?? 0, z: values[at + 2] ?? 0 }));

const pack = (values: number[]) => values.map((value) => Number(value.toFixed(2))).join();
const unpack = (list?: string) => (list ? list.split(',').map(Number) : []);

/** How a motion check is shown. `centre` is the part of the field that the phone itself makes. */
interface Showing {
  /** How many samples the picture takes. */
  samples: number;
  draw(recent: Vector[], figures: MotionFigures, centre: Point): Scene;
  read(latest: Vector | undefined, centre: Point): Readout[];
  measure(evidence: Evidence): Measured;
}

const figuresOf = (sensor: MotionSensor, readouts: Readout[], progress: number[] = []) => ({
  readouts,
  directions: MOVES[sensor].map(({ label, icon }, axis) => ({
    label,
    icon,
    progress: progress[axis] ?? 0,
  })),
});

async function watchMotion(
  rig: Rig,
  sensor: MotionSensor,
  { samples, draw, read, measure }: Showing,
) {
  const watch = createMotionWatch(sensor);
  let recent: Vector[] = [];
  let centre = origin();
  let figures = figuresOf(sensor, read(undefined, centre));
  let finding = UNMOVED;
  let hasBegun = false;
  let measured: Evidence | undefined;

  function judge() {
    const judgement = watch.weigh(rig.now());
    const { evidence } = judgement;
    const progress = evidence[sensor].axes.map((axis) => axis.progress);
    if (evidence.field.holds) centre = evidence.field.centre;
    figures = figuresOf(sensor, read(recent.at(-1), centre), progress);
    rig.show(draw(recent, figures, centre));
    if (evidence !== measured)
      rig.measure({
        ...measure(evidence),
        axesMoved: pack(progress),
        motionShown: pack(recent.flatMap(toPoint)),
      });
    measured = evidence;

    // One fault can show in several ways. It keeps the words that it was first seen with.
    const next = findingFor(sensor, judgement);
    if (!(next.flaw && finding.flaw)) finding = next;
    rig.report(finding);
    rig.after(JUDGING_MS, judge);
  }

  const hear = (name: MotionSensor) => (sample: Vector) => {
    if (name === sensor && !hasBegun) rig.after(JUDGING_MS, judge);
    hasBegun ||= name === sensor;
    if (!Number.isFinite(length(toPoint(sample)))) return;

    watch.hear(name, toPoint(sample), rig.now());
    if (name !== sensor) return;
    recent = [...recent, sample].slice(-samples);
    rig.show(draw(recent, figures, centre));
  };

  rig.report(finding);
  await Promise.all(
    MOTION_SENSORS.map((name) =>
      name === sensor ? listen(rig, name, hear(name)) : rig.openIfAble(name, hear(name)),
    ),
  );
}

const motionTrial = (sensor: MotionSensor, showing: Showing): Trial => ({
  idle: showing.draw([], figuresOf(sensor, showing.read(undefined, origin())), origin()),
  recall({ measured }) {
    const figures = figuresOf(sensor, describeMeasured(measured), unpack(measured.axesMoved));
    return showing.draw(toVectors(unpack(measured.motionShown)), figures, origin());
  },
  run: (rig) => watchMotion(rig, sensor, showing),
});

const readAxes = (unit: string) => (latest?: Vector) =>
  (['x', 'y', 'z'] as const).map((axis) => ({
    label: `${axis} · ${unit}`,
    figure: latest ? formatNumber(latest[axis], Math.abs(latest[axis]) < 9.995 ? 2 : 1) : '–',
    unit: '',
  }));

export const feelTilt = motionTrial('accelerometer', {
  samples: 1,
  draw: (recent, figures) => ({ surface: 'level', tilt: recent.at(-1) ?? null, figures }),
  read: readAxes('g'),
  measure: ({ gravity: { size } }) => (Number.isNaN(size) ? {} : { gravityG: size }),
});

export const feelTurning = motionTrial('gyroscope', {
  samples: 60,
  draw: (samples, figures) => ({ surface: 'traces', samples, figures }),
  read: readAxes('rad/s'),
  measure: ({ gyroscope }) => ({
    peakTurn: Math.max(0, ...gyroscope.stretches.map(({ end }) => length(end))),
  }),
});

export const followNorth = motionTrial('compass', {
  samples: 1,
  draw(recent, figures, [x, y]) {
    const latest = recent.at(-1) ?? { x, y };
    const degrees = (Math.atan2(latest.x - x, latest.y - y) * 180) / Math.PI;
    return { surface: 'dial', degrees, figures };
  },
  read(latest, centre) {
    const readout = describeMeasure(
      'fieldMicrotesla',
      latest ? distance(toPoint(latest), centre) : 0,
    );
    return [latest ? readout : { ...readout, figure: '–' }];
  },
  measure: ({ field }) => (field.holds ? { fieldMicrotesla: field.radius } : {}),
});
