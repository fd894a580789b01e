export { buildApi as setup } from '@smidgen/dev/local-api/production';
