export { buildPortal as default } from '@smidgen/dev/portal/local-portal';
