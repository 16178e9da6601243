export { LockSection } from './lock-section';
