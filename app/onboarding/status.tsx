export { StatusStep as default } from '../../src/components/onboarding/StatusStep';
