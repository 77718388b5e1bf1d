export { MoveFormScreen as default } from '../../../src/components/household/MoveFormScreen';
