export { PrivacyScreen as default } from '../../../src/components/about/PrivacyScreen';
