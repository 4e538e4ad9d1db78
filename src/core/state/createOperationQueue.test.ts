import { createOperationQueue } from './createOperationQueue';

test('starts an operation after the previous one has settled', async () => {
  const enqueueOperation = createOperationQueue();
  const events = [];
  enqueueOperation(async () => {
    await new Promise(setImmediate);
    events.push('first settled');
  });
  await enqueueOperation(async () => events.push('second started'));
  expect(events).toEqual(['first settled', 'second started']);
});

test('rejects with the error of the operation', async () => {
  const enqueueOperation = createOperationQueue();
  const error = new Error('The disk is full');
  await expect(enqueueOperation(() => Promise.reject(error))).rejects.toBe(error);
});

test('runs the next operation after a rejection', async () => {
  const enqueueOperation = createOperationQueue();
  enqueueOperation(() => Promise.reject(new Error('The disk is full')));
  expect(await enqueueOperation(async () => 'result')).toBe('result');
});
