export { DoseLayout as default } from '../../../../src/features/dose/DoseLayout';
