export { HomeAddressScreen as default } from '../../src/components/emergency/HomeAddressScreen';
