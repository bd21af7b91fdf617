export { useOpenBuilderWith } from './hooks/useOpenBuilderWith';
export { BuilderScreen } from './screens/BuilderScreen';
