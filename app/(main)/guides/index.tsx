export { GuidesScreen as default } from '../../../src/components/guides/GuidesScreen';
