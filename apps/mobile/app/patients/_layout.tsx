// The router tells two patients apart only where `[patientId]` is a route of its own. Without this
// layout, a notification for one patient would open inside the screens of another.
export { PlainStack as default } from '../../src/shell/PlainStack';
