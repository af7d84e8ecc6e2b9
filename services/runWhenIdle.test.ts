import { runWhenIdle } from './runWhenIdle';

const pendingCallbacks = new Set();

beforeEach(() => {
  pendingCallbacks.clear();
  requestIdleCallback.mockImplementation((callback) => {
    pendingCallbacks.add(callback);
    return callback;
  });
  cancelIdleCallback.mockImplementation((handle) => pendingCallbacks.delete(handle));
});

function runIdlePeriod() {
  const callbacks = [...pendingCallbacks];
  pendingCallbacks.clear();
  callbacks.forEach((callback) => callback());
}

test('runs one task per idle period, in order', () => {
  const calls = [];
  runWhenIdle([() => calls.push('first'), () => calls.push('second'), () => calls.push('third')]);

  runIdlePeriod();
  runIdlePeriod();

  expect(calls).toEqual(['first', 'second']);
});

test('runs no further task once it is cancelled', () => {
  const laterTask = jest.fn();
  const cancelTasks = runWhenIdle([jest.fn(), laterTask]);
  runIdlePeriod();

  cancelTasks();
  runIdlePeriod();

  expect(laterTask).not.toHaveBeenCalled();
});
