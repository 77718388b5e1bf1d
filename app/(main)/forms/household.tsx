export { HouseholdFormScreen as default } from '../../../src/components/household/HouseholdFormScreen';
