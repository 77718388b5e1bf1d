export { MoneyScreen as default } from '../../../src/components/money/MoneyScreen';
