export { ChecklistScreen as default } from '@/components/checklist/checklist-screen';
