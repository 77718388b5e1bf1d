export { TeamUpScreen as default } from '../../../src/components/pairing/TeamUpScreen';
