export { PhaseStep as default } from '../../src/components/onboarding/PhaseStep';
