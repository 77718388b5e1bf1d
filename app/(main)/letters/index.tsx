export { LettersScreen as default } from '../../../src/components/letters/LettersScreen';
