export { PremiumSection } from './premium-section';
export { usePremium } from './status';
