export { SpendingCapFormScreen as default } from '../../../src/components/budget/SpendingCapFormScreen';
