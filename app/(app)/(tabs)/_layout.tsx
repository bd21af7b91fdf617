export { MainTabs as default } from '@/shared/components/layout/MainTabs';
