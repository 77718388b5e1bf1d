export { DateStep as default } from '../../src/components/onboarding/DateStep';
