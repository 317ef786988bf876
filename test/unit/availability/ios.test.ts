import { IPHONE_MODELS } from '@/data/iphone-models';
import { PHONES } from '@/dev/phones';
import { IOS_CAMERAS } from '@/dev/phones/iphones';

import { idsOfKind, idsWhere, iphone } from './support';

const { main, front, ultraWide, telephoto } = IOS_CAMERAS;
const { access, sensors } = PHONES['iphone-pro'].values;
const [PRO, SE, UNKNOWN] = ['iPhone16,1', 'iPhone14,6', 'iPhone99,1'];

const everyKind = (verdicts) =>
  Object.values(verdicts).flatMap((one) =>
    [one, ...Object.values(one.parts)].map(({ kind }) => kind),
  );

describe('the table of models', () => {
  test('has 45 identifiers, each once', () => {
    const identifiers = IPHONE_MODELS.flatMap((model) => model.identifiers);
    expect([identifiers.length, new Set(identifiers).size]).toEqual([45, 45]);
  });

  test('finds nothing to doubt on a healthy phone of any model', () => {
    for (const { identifiers, biometric, lenses } of IPHONE_MODELS) {
      const verdicts = iphone(identifiers[0], {
        cameras: [main, front, ...lenses.map((lens) => IOS_CAMERAS[lens])],
        biometry: { type: biometric, error: null },
      });
      expect(new Set(everyKind(verdicts))).toEqual(new Set(['ready', 'not_exposed', 'not_fitted']));
    }
  });

  test('gives way to a phone that lists more than it should have', () => {
    const verdicts = iphone(SE);
    expect(verdicts['camera.lenses'].parts.telephoto.kind).toBe('ready');
    expect(verdicts['controls.face'].kind).toBe('ready');
  });

  test('is not applied to a simulator', () => {
    const verdicts = iphone(PRO, {
      device: { identifier: PRO, physical: false },
      cameras: [],
      nfc: { present: false },
    });
    expect(everyKind(verdicts)).not.toContain('not_reported');
    expect(verdicts['camera.rear'].kind).toBe('could_not_tell');
  });
});

describe('an iPhone that the table lacks', () => {
  test('is believed, and nothing that varies by model reads "not fitted"', () => {
    const verdicts = iphone(UNKNOWN, { cameras: [main, front, ultraWide] });
    expect(verdicts['camera.lenses'].parts).toMatchObject({
      ultraWide: { kind: 'ready' },
      telephoto: { kind: 'could_not_tell' },
    });
    expect(verdicts['controls.face'].kind).toBe('ready');
    expect(verdicts['controls.fingerprint']).toMatchObject({
      kind: 'not_exposed',
      reason: 'This phone offers apps Face ID only.',
    });
    expect(idsOfKind(verdicts, 'not_fitted')).toEqual(['controls.sdcard']);
  });

  test('is still expected to have what every iPhone has', () => {
    const verdicts = iphone(UNKNOWN, {
      sensors: { ...sensors, gyroscope: false },
      nfc: { present: false },
    });
    expect(idsOfKind(verdicts, 'not_reported')).toEqual(['connectivity.nfc', 'sensors.gyroscope']);
  });

  test('keeps both biometric checks open when a refusal blurs the method', () => {
    const verdicts = iphone(UNKNOWN, { biometry: { type: 'touchId', error: -6 } });
    expect(idsOfKind(verdicts, 'could_not_tell')).toEqual([
      'controls.fingerprint',
      'controls.face',
    ]);
  });
});

describe('cameras', () => {
  test('a missing telephoto is not reported, while the ultra-wide beside it can be tried', () => {
    const verdict = iphone('iPhone14,2', { cameras: [main, front, ultraWide] })['camera.lenses'];
    expect(verdict).toMatchObject({
      kind: 'ready',
      parts: { ultraWide: { kind: 'ready' }, telephoto: { kind: 'not_reported' } },
    });
    expect(verdict.parts.telephoto.reason).toBe(
      'This model has a telephoto lens, but the phone doesn’t report it. That can mean a fault.',
    );
  });

  test('a missing lens keeps the check available when the other was never fitted', () => {
    expect(iphone('iPhone10,3', { cameras: [main, front] })['camera.lenses'].kind).toBe(
      'not_reported',
    );
  });

  test('a provisional row of the table gives a softer warning', () => {
    const { parts } = iphone('iPhone19,2', { cameras: [main, front] })['camera.lenses'];
    expect(parts.telephoto.reason).toMatch(/^This model should have/);
  });

  test('a front camera of the ultra-wide type is not a rear lens', () => {
    const cameras = [main, { ...front, type: 'ultraWide' }];
    const verdicts = iphone('iPhone18,4', { cameras });
    expect(verdicts['camera.lenses'].kind).toBe('not_fitted');
    expect(verdicts['camera.lenses'].reason).toBe(
      'This phone has no ultra-wide or telephoto lens.',
    );
    expect(verdicts['camera.front'].kind).toBe('ready');
  });

  test('the other rear lenses do not stand in for a missing main one', () => {
    const verdicts = iphone(PRO, { cameras: [front, ultraWide, telephoto] });
    expect(idsOfKind(verdicts, 'not_reported')).toEqual([
      'camera.rear',
      'camera.autofocus',
      'camera.flash',
      'camera.torch',
    ]);
  });

  test('all that goes with the rear camera has it for a cause, and a lone lens has none', () => {
    const verdicts = iphone(PRO, { cameras: [front] });
    expect(idsWhere(verdicts, ({ cause }) => cause === 'camera.rear')).toHaveLength(4);
    expect(verdicts['camera.lenses'].parts.telephoto.cause).toBe('camera.rear');
    expect(iphone(PRO, { cameras: [main, front] })['camera.lenses'].cause).toBeUndefined();
  });

  test('a missing lamp is one cause, and not two', () => {
    const verdicts = iphone(SE, {
      cameras: [{ ...main, hasFlash: false, hasTorch: false }, front],
    });
    expect(verdicts['camera.torch'].cause).toBe('camera.flash');
  });

  test.each([
    ['denied', 'could_not_tell'],
    ['restricted', 'needs_setup'],
    ['granted', 'not_reported'],
  ])('an empty list with access %s gives %s', (camera, kind) => {
    const verdicts = iphone(PRO, { cameras: [], access: { ...access, camera } });
    expect(idsOfKind(verdicts, kind)).toEqual(Array(6).fill(expect.stringMatching(/^camera\./)));
  });

  test('a lamp that is resting names the heat, for the flash and the torch', () => {
    const verdicts = iphone(SE, { cameras: [{ ...main, torchAvailable: false }, front] });
    expect(idsOfKind(verdicts, 'needs_setup')).toEqual(['camera.flash', 'camera.torch']);
    expect(verdicts['camera.flash'].reason).toBe('The flash may be too hot.');
  });
});

describe('biometrics', () => {
  test.each`
    situation                                | model           | type         | error    | fingerprint       | face
    ${'Face ID refused, posing as Touch ID'} | ${'iPhone17,1'} | ${'touchId'} | ${-6}    | ${'not_fitted'}   | ${'ready'}
    ${'no passcode'}                         | ${PRO}          | ${'faceId'}  | ${-5}    | ${'not_fitted'}   | ${'needs_setup'}
    ${'no face enrolled'}                    | ${PRO}          | ${'faceId'}  | ${-7}    | ${'not_fitted'}   | ${'needs_setup'}
    ${'Face ID gone with no error'}          | ${PRO}          | ${'none'}    | ${null}  | ${'not_fitted'}   | ${'not_reported'}
    ${'an unknown error'}                    | ${PRO}          | ${'faceId'}  | ${-1004} | ${'not_fitted'}   | ${'could_not_tell'}
    ${'a lock-out'}                          | ${SE}           | ${'touchId'} | ${-8}    | ${'needs_setup'}  | ${'not_fitted'}
    ${'a replaced home button'}              | ${SE}           | ${'none'}    | ${-6}    | ${'not_reported'} | ${'not_fitted'}
  `('$situation: fingerprint $fingerprint, face $face', ({ model, type, error, ...expected }) => {
    const verdicts = iphone(model, { biometry: { type, error, prompted: true } });
    expect(verdicts).toMatchObject({
      'controls.fingerprint': { kind: expected.fingerprint },
      'controls.face': { kind: expected.face },
    });
  });
});

describe.each([
  ['camera', 'camera.rear'],
  ['microphone', 'audio.microphone'],
  ['bluetooth', 'connectivity.bluetooth'],
  ['motion', 'sensors.barometer'],
  ['location', 'connectivity.gps'],
])('%s access', (permission, id) => {
  const verdictWhen = (state) => iphone(PRO, { access: { ...access, [permission]: state } })[id];

  test('once refused stays runnable, and says so', () => {
    expect(verdictWhen('denied')).toMatchObject({
      kind: 'ready',
      reason: expect.stringContaining('was refused'),
      refusal: { destination: 'appSettings' },
    });
    expect(verdictWhen('undetermined').refusal).toBeUndefined();
  });

  test('once restricted needs set-up, with no link to a page that cannot help', () => {
    const { kind, setup } = verdictWhen('restricted');
    expect([kind, setup.destination]).toEqual(['needs_setup', undefined]);
  });
});

test('Location Services off needs set-up, though iOS then also says "denied"', () => {
  const verdicts = iphone(PRO, {
    location: { on: false },
    access: { ...access, location: 'denied' },
  });
  expect(verdicts['connectivity.gps']).toMatchObject({
    kind: 'needs_setup',
    reason: 'Location is switched off.',
  });
});

test.each([PRO, SE, UNKNOWN])('ambient light on %s is not exposed, never "not fitted"', (model) => {
  expect(iphone(model)['sensors.light']).toMatchObject({
    kind: 'not_exposed',
    reason: 'iOS doesn’t let apps read the light sensor.',
  });
});

test.each([
  ['connectivity.wifi', 'Wi-Fi switched on'],
  ['connectivity.mobile', 'a SIM'],
  ['connectivity.hotspot', 'a SIM'],
  ['connectivity.bluetooth', 'Bluetooth switched on'],
  ['audio.bluetooth', 'Bluetooth switched on'],
])('%s, whose switch iOS hides, says that it needs %s', (id, need) => {
  expect(iphone(PRO)[id].reason).toContain(`Available. Needs ${need}`);
});
