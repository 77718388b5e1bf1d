export { RecoveryScreen as default } from '../src/components/recovery/RecoveryScreen';
