export { CatchUpScreen as default } from '../../../src/components/checklist/CatchUpScreen';
