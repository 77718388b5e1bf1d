export { HolidaysScreen as default } from '../../src/components/holidays/HolidaysScreen';
