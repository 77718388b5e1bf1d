export { StaysScreen as default } from '../../../src/components/claims/StaysScreen';
