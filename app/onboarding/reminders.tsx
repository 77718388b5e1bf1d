export { ReminderStep as default } from '../../src/components/onboarding/ReminderStep';
