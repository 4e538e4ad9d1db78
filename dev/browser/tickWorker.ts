// Browsers throttle the timers of a hidden page, but not those of its workers.
const WAKE_INTERVAL_MS = 40;

setInterval(() => postMessage(null), WAKE_INTERVAL_MS);
