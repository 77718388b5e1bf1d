export { IdentityFormScreen as default } from '../../../src/components/pairing/IdentityFormScreen';
