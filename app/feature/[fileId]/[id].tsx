export { FeatureDetailScreen as default } from '@features/detail/FeatureDetailScreen';
