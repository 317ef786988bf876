import { session } from '@/lib/phone/native/session';

const listener = () => ({ onEvent: jest.fn(), onError: jest.fn() });

test('release undoes each step once, newest first, past a step that throws', async () => {
  const undone = [];
  const hold = await session(async ({ onRelease }) => {
    onRelease(() => undone.push('first'));
    onRelease(() => Promise.reject(new Error('stuck')));
    onRelease(() => undone.push('last'));
  })(null, listener());

  await expect(hold.release()).rejects.toThrow('stuck');
  await expect(hold.release()).rejects.toThrow('stuck');
  expect(undone).toEqual(['last', 'first']);
});

test.each([
  ['refuses', () => 'denied', { status: 'fulfilled', value: 'denied' }],
  ['throws', () => Promise.reject('busy'), { status: 'rejected', reason: 'busy' }],
])('a set-up that %s part-way is undone', async (_how, end, settled) => {
  const undo = jest.fn();
  const opening = session(async ({ onRelease }) => {
    onRelease(undo);
    return end();
  })(null, listener());

  expect(await Promise.allSettled([opening])).toEqual([settled]);
  expect(undo).toHaveBeenCalledTimes(1);
});

test('nothing is heard after release', async () => {
  const heard = listener();
  let scope;
  const hold = await session(async (given) => void (scope = given))(null, heard);

  hold.release();
  scope.emit('late');
  scope.fail(new Error('late'));
  expect(heard.onEvent).not.toHaveBeenCalled();
  expect(heard.onError).not.toHaveBeenCalled();
});
