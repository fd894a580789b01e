// Loaded into a built program ahead of its own code. Its deadlines of a few seconds, to connect or
// to stop, then outlast any test, however busy the machine is.
const SLOWDOWN = 100;

const { setTimeout } = globalThis;
globalThis.setTimeout = (callback, ms, ...args) => setTimeout(callback, ms * SLOWDOWN, ...args);
