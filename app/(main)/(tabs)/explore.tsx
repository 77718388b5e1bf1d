export { ExploreScreen as default } from '../../../src/components/explore/ExploreScreen';
