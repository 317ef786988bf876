import { pass, runChecks } from '@/test/fakes/running-app';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

test.each(['matched', 'not_matched', 'cancelled', 'locked_out', 'not_enrolled'])(
  'a prompt that ends as %s pre-fills nothing, and only a match can be passed',
  async (result) => {
    const app = await runChecks(['controls.face']);
    await pass(2000);
    await app.emit('biometric', result);
    expect(app.choices()).toMatchObject({ pass: result === 'matched', prefilled: null });
  },
);
