export { buildPortal as default } from '@smidgen/dev/portal/build-portal';
