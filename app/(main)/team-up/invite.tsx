export { InviteScreen as default } from '../../../src/components/pairing/InviteScreen';
