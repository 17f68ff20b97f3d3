export { FeatureListScreen as default } from '@features/library/FeatureListScreen';
