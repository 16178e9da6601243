export { NotFoundScreen as default } from '@/shell/failure-screens';
