export { JoinScreen as default } from '../src/components/pairing/JoinScreen';
