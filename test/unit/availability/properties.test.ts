import * as fc from 'fast-check';

import { CHECKS } from '@/data/checks';
import { isKeyPart } from '@/data/checks/check-def';
import { PHONES } from '@/dev/phones';
import { detect } from '@/lib/availability/detect';
import { isAvailable } from '@/lib/model/verdict';

import { androidFacts, anyFacts, iosFacts, soundFacts } from './arbitrary-facts';
import { idsOfKind, launch, unavailableIds } from './support';

const MANY = { numRuns: 1000 };
const SENTENCES = /^(Available|([A-Z]|iOS)[\w ,:’&.-]+\.)$/;

const withParts = (verdicts) =>
  Object.values(verdicts).flatMap((one) => [one, ...Object.values(one.parts)]);
const gained = (before, after) => after.filter((id) => !before.includes(id));

/** Changes a fact, unless its probe gave no value. */
const change = (name, how) => (facts) =>
  typeof facts[name] === 'string' ? facts : { ...facts, [name]: how(facts[name]) };
const set = (name, fields) => change(name, (fact) => ({ ...fact, ...fields }));

test('any facts give a verdict for each of the 42 checks and each of their parts', () => {
  const catalogue = CHECKS.map(({ id, parts = [] }) => [id, ...parts.map((part) => part.id)]);
  expect(catalogue).toHaveLength(42);

  fc.assert(
    fc.property(anyFacts, (facts) => {
      const judged = Object.entries(detect(facts)).map(([id, { parts }]) => [
        id,
        ...Object.keys(parts),
      ]);
      expect(judged.join(' ')).toBe(catalogue.join(' '));
    }),
    MANY,
  );
});

test('every verdict has a plain reason, and a remedy exactly when it needs set-up', () => {
  const isExplained = ({ kind, reason, setup, refusal }) =>
    SENTENCES.test(reason) &&
    !/undefined|null|NaN/.test(reason) &&
    reason.startsWith('Available') === (kind === 'ready' && !refusal) &&
    !/Fail|Skip|come back/.test(setup?.remedy) &&
    (kind === 'needs_setup' ? SENTENCES.test(setup.remedy) : setup === undefined);

  fc.assert(
    fc.property(anyFacts, (facts) => {
      expect(withParts(detect(facts)).filter((verdict) => !isExplained(verdict))).toEqual([]);
    }),
    MANY,
  );
});

test('a check with parts is available exactly when one of them is', () => {
  fc.assert(
    fc.property(anyFacts, (facts) => {
      const verdicts = detect(facts);
      for (const { id } of CHECKS.filter((check) => check.parts)) {
        expect(isAvailable(verdicts[id])).toBe(Object.values(verdicts[id].parts).some(isAvailable));
      }
    }),
  );
});

test('no key part, dependant, listed part or iPhone part can be disowned', () => {
  fc.assert(
    fc.property(soundFacts, (facts) => {
      const verdicts = detect(facts);
      const settled = [
        ...CHECKS.filter(isKeyPart).map(({ id }) => verdicts[id]),
        ...withParts(verdicts).filter(
          ({ kind, cause }) => facts.platform === 'ios' || kind === 'ready' || cause,
        ),
      ];
      expect(settled.filter(({ disownable }) => disownable)).toEqual([]);
    }),
  );
});

test('a cause is itself not reported, and has no cause', () => {
  fc.assert(
    fc.property(soundFacts, (facts) => {
      const verdicts = detect(facts);
      const roots = withParts(verdicts).flatMap(({ cause }) => verdicts[cause] ?? []);
      expect(roots.filter(({ kind, cause }) => kind !== 'not_reported' || cause)).toEqual([]);
    }),
    MANY,
  );
});

const unenrol = (status) => (status === 0 ? 11 : status);

const ANDROID_SETBACKS = [
  ...['wifi', 'bluetooth', 'nfc', 'gps'].map((radio) => set(radio, { on: false })),
  set('telephony', { airplaneMode: true }),
  set('telephony', { simStates: [1] }),
  set('cameras', { disabledByPolicy: true }),
  set('cameras', { disabledByPolicy: true, list: [] }),
  set('biometrics', { screenLock: false }),
  change('biometrics', (fact) => ({
    ...fact,
    weak: unenrol(fact.weak),
    strong: unenrol(fact.strong),
  })),
  change('volumes', (volumes) => volumes.map((volume) => ({ ...volume, state: 'unmounted' }))),
];

const IOS_SETBACKS = [
  ...Object.keys(PHONES['iphone-pro'].values.access).flatMap((permission) =>
    ['denied', 'restricted'].map((state) => set('access', { [permission]: state })),
  ),
  set('location', { on: false }),
  ...[-5, -7, -8].map((error) =>
    change('biometry', (fact) => ({ ...fact, error: fact.error ?? error })),
  ),
  change('biometry', (fact) => (fact.type === 'faceId' ? { ...fact, error: -6 } : fact)),
];

test.each([
  ['Android', androidFacts, ANDROID_SETBACKS],
  ['iOS', iosFacts, IOS_SETBACKS],
])(
  'on %s, switching off, refusing or un-enrolling never makes a check unavailable',
  (_, phones, setbacks) => {
    fc.assert(
      fc.property(phones, fc.shuffledSubarray(setbacks, { minLength: 1 }), (facts, chosen) => {
        const worse = chosen.reduce((sofar, setback) => setback(sofar), facts);
        expect(gained(unavailableIds(detect(facts)), unavailableIds(detect(worse)))).toEqual([]);
      }),
      MANY,
    );
  },
);

test('a probe that fails never makes a check unavailable', () => {
  fc.assert(
    fc.property(soundFacts, (facts) => {
      const before = unavailableIds(detect(facts));
      const { platform, ...probed } = facts;
      const lost = Object.keys(probed).flatMap((name) =>
        gained(before, unavailableIds(detect({ ...facts, [name]: 'failed' }))),
      );
      expect(lost).toEqual([]);
    }),
  );
});

test('an Android phone that answers nothing has every check open and none suspected', () => {
  const verdicts = detect({ platform: 'android' });
  expect([...unavailableIds(verdicts), ...idsOfKind(verdicts, 'not_reported')]).toEqual([]);
});

test('launching and coming back ask for no permission and open no hardware', async () => {
  await fc.assert(
    fc.asyncProperty(soundFacts, async ({ platform, ...values }) => {
      const probes = Object.entries(values).map(([name, value]) => [name, async () => value]);
      const app = launch(
        platform === 'ios' ? 'iphone-pro' : 'android-complete',
        Object.fromEntries(probes),
      );
      app.setForeground(true);
      await app.refresh();
      expect([...app.asked]).toEqual(['probes']);
    }),
  );
});
