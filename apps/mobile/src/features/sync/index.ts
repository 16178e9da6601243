export { SyncNotice } from './sync-notice';
export { SyncSection } from './sync-section';
export { describeCounts } from './wording';
