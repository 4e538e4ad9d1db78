// An event emitter logs the error of a listener instead of throwing it. This setup file makes such
// an error fail the test. A test that expects one mocks `console.error`.

import { LISTENER_ERROR_MESSAGE } from '../../src/core/state/EventStream';

const listenerErrors = [];
const logError = console.error;

console.error = (...values) => {
  if (values[0] === LISTENER_ERROR_MESSAGE) {
    listenerErrors.push(values[1]);
  } else {
    logError(...values);
  }
};

afterEach(() => {
  const errors = listenerErrors.splice(0);
  if (errors.length > 0) {
    throw errors[0];
  }
});
