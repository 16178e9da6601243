export { ResultsScreen as default } from '@/features/results/list/results-screen';
