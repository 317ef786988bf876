import { CAMERAS } from '@/dev/phones/android-parts';

import { android, flagsWithout, idsOfKind } from './support';

const { main, front, ultraWide, telephoto, macro, depth } = CAMERAS;
const ON_THE_REAR = ['rear', 'lenses', 'autofocus', 'flash', 'torch'].map(
  (name) => `camera.${name}`,
);

const PHANTOM = {
  id: '99',
  parentId: null,
  facing: null,
  focalLengthsMm: [],
  sensorWidthMm: null,
  sensorHeightMm: null,
  pixelWidth: null,
  pixelHeight: null,
  autofocusModes: [],
  hasFlash: null,
  minZoom: null,
  capabilities: [],
  colourFilter: null,
};

const listing = (list, facts) => android({ cameras: { list, disabledByPolicy: false }, ...facts });

function lensesFound(...rear) {
  const { parts } = listing([front, ...rear])['camera.lenses'];
  return Object.keys(parts).filter((lens) => parts[lens].kind === 'ready');
}

describe('a declared rear camera that is not listed', () => {
  test('keeps all that hangs on it selectable, as not reported', () => {
    const verdicts = listing([front]);
    expect(idsOfKind(verdicts, 'not_reported')).toEqual(ON_THE_REAR);
    expect(verdicts['camera.front'].kind).toBe('ready');
  });

  test('does so even with no flash or autofocus declared', () => {
    const features = flagsWithout('camera.flash', 'camera.autofocus');
    expect(idsOfKind(listing([front], { features }), 'not_reported')).toEqual(ON_THE_REAR);
  });

  test('blocks both lenses without claiming that the phone has either', () => {
    const blocked = {
      kind: 'not_reported',
      reason: 'This needs the rear camera, but the phone doesn’t report it. That can mean a fault.',
      cause: 'camera.rear',
    };
    expect(listing([front])['camera.lenses'].parts).toEqual({
      ultraWide: blocked,
      telephoto: blocked,
    });
  });

  test.each([
    ['a depth sensor', depth],
    ['a macro lens', macro],
    ['a fixed-focus ultra-wide', ultraWide],
    ['an ultra-wide that focuses', { ...ultraWide, autofocusModes: main.autofocusModes }],
    ['the same, renumbered', { ...ultraWide, id: '0', autofocusModes: main.autofocusModes }],
    ['a renumbered fixed-focus ultra-wide', { ...ultraWide, id: '0' }],
    ['a renumbered macro lens', { ...macro, id: '0' }],
    ['a renumbered telephoto', { ...telephoto, id: '0' }],
    ['a 2x lens', { ...telephoto, focalLengthsMm: [6] }],
    ['a camera that takes no pictures', { ...main, capabilities: [8] }],
    ['a camera that says nothing of itself', PHANTOM],
  ])('is not made up for by %s', (_, other) => {
    expect(listing([front, other])['camera.rear'].kind).toBe('not_reported');
  });
});

test.each([
  ['of 22 mm', [{ ...main, focalLengthsMm: [5.1] }]],
  ['of 37 mm, under any id', [{ ...main, id: '2', focalLengthsMm: [8.55] }]],
  ['with no figures', [{ ...PHANTOM, facing: 1 }]],
  ['that halves its sensor’s size', [{ ...main, sensorWidthMm: 4, sensorHeightMm: 3 }]],
  ['that lists each lens’s focal length', [{ ...main, focalLengthsMm: [2.2, 5.6, 18] }]],
  [
    'inside a logical camera with the ultra-wide’s figures',
    [
      { ...ultraWide, id: '0' },
      { ...main, id: '2', parentId: '0' },
    ],
  ],
])('a main lens %s stays ready', (_, rear) => {
  expect(listing([front, ...rear])['camera.rear'].kind).toBe('ready');
});

test('a device built with no rear camera has nothing that hangs on one', () => {
  const features = flagsWithout('camera', 'camera.flash', 'camera.autofocus');
  expect(idsOfKind(listing([front], { features }), 'not_fitted')).toEqual(ON_THE_REAR);
  expect(idsOfKind(listing([front, PHANTOM], { features }), 'not_fitted')).toEqual([]);
});

test('a flash and autofocus each have two witnesses', () => {
  const ids = ['camera.autofocus', 'camera.flash', 'camera.torch'];
  const plain = [{ ...main, hasFlash: false, autofocusModes: [0] }, front];
  const silent = [{ ...main, hasFlash: null, autofocusModes: [] }, front];
  const features = flagsWithout('camera.flash', 'camera.autofocus');

  expect(idsOfKind(listing(plain), 'not_reported')).toEqual(ids);
  expect(idsOfKind(listing(plain, { features }), 'not_fitted')).toEqual(ids);
  expect(idsOfKind(listing(silent, { features }), 'could_not_tell')).toEqual(
    expect.arrayContaining(ids),
  );
});

test('cameras hidden by a work profile need set-up, and are not suspected', () => {
  const verdicts = android({ cameras: { list: [], disabledByPolicy: true } });
  expect(idsOfKind(verdicts, 'needs_setup').sort()).toEqual(
    [...ON_THE_REAR, 'camera.front'].sort(),
  );
});

describe('extra lenses', () => {
  const UNSURE = { kind: 'could_not_tell', disownable: true };

  test('behind a lone rear camera may be hidden, so the user may try them or disown them', () => {
    expect(listing([main, front])['camera.lenses']).toMatchObject({
      ...UNSURE,
      parts: { ultraWide: UNSURE, telephoto: UNSURE },
    });
  });

  test('that are unlisted can be tried beside a listed one, which cannot be disowned', () => {
    const { kind, disownable, parts } = listing([main, front, ultraWide])['camera.lenses'];
    expect([kind, disownable, parts.ultraWide.disownable]).toEqual(['ready', undefined, undefined]);
    expect(parts.telephoto).toMatchObject(UNSURE);
  });

  test.each([depth, macro])(
    'are not exposed, and not called absent, beside side camera $id',
    (side) => {
      expect(listing([main, front, side])['camera.lenses']).toMatchObject({
        kind: 'not_exposed',
        reason: 'If this phone has an ultra-wide or telephoto lens, it doesn’t show it to apps.',
      });
    },
  );

  test('one logical camera that zooms out to 0.6 has an ultra-wide', () => {
    expect(lensesFound({ ...main, minZoom: 0.6 })).toEqual(['ultraWide']);
  });

  test('lenses are found under their own ids, or inside a logical camera in any order', () => {
    const inside = [telephoto, ultraWide].map((lens) => ({ ...lens, parentId: main.id }));
    expect(lensesFound(main, ultraWide, telephoto)).toEqual(['ultraWide', 'telephoto']);
    expect(lensesFound(...inside, main)).toEqual(['ultraWide', 'telephoto']);
  });

  test.each([1.2, 1.9, 4])(
    '2 MP fixed-focus macro and depth cameras of %s mm are neither lens',
    (mm) => {
      const helpers = [macro, { ...depth, colourFilter: 0 }];
      expect(
        lensesFound(main, ...helpers.map((one) => ({ ...one, focalLengthsMm: [mm] }))),
      ).toEqual([]);
    },
  );

  test('the main lens on half its sensor is a crop, not a telephoto', () => {
    const crop = { ...main, id: '7', sensorWidthMm: 4, sensorHeightMm: 3 };
    expect(lensesFound(main, crop)).toEqual([]);
  });

  test('a lone 37 mm lens is the main one, not a telephoto', () => {
    expect(lensesFound({ ...main, focalLengthsMm: [8.55] })).toEqual([]);
  });

  test('a small-sensor telephoto may have a shorter focal length than the main lens', () => {
    const small = { ...telephoto, focalLengthsMm: [5.2], sensorWidthMm: 3.6, sensorHeightMm: 2.7 };
    expect(lensesFound(main, small)).toEqual(['telephoto']);
  });

  test.each([0, -1, NaN, Infinity])(
    'a phantom camera full of %s is no lens and spoils none',
    (junk) => {
      const phantom = { ...main, id: '99', focalLengthsMm: [junk], minZoom: junk };
      expect(lensesFound(main, phantom)).toEqual([]);
      expect(lensesFound(phantom, main, telephoto)).toEqual(['telephoto']);
    },
  );
});
