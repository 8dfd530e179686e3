export { ExplainScreen as default } from '@/components/explain/explain-screen';
