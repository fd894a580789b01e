export { PlainStack as default } from '../../src/shell/PlainStack';
