export { HouseholdStep as default } from '../../src/components/onboarding/HouseholdStep';
