import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { startAccountSession } from '@/data';
import { openTestData } from '../../../test/data';
import { billing } from './billing';
import { restore, subscribe } from './purchasing';

jest.mock('expo-iap', () => {
  const store = new (require('node:events'))();
  const listenTo = (event) => (listener) => {
    store.on(event, listener);
    return { remove: () => store.off(event, listener) };
  };
  return {
    store,
    ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
    purchaseUpdatedListener: listenTo('bought'),
    purchaseErrorListener: listenTo('failed'),
    initConnection: jest.fn(),
    restorePurchases: jest.fn(),
    finishTransaction: jest.fn(),
    getAvailablePurchases: jest.fn(),
    requestPurchase: jest.fn(),
  };
});

const PLAN = { period: 'month', productId: 'premium_monthly', price: '$1', offerToken: 'base' };
const BOUGHT = { productId: 'premium_monthly', purchaseState: 'purchased', purchaseToken: 'receipt' };
let presented;
let serverUp;

function storeAnswers(event, value) {
  Iap.requestPurchase.mockImplementation(async () => Iap.store.emit(event, value));
}

beforeEach(async () => {
  [presented, serverUp] = [[], true];
  Iap.finishTransaction.mockClear();
  Iap.getAvailablePurchases.mockResolvedValue([]);
  await openTestData({
    async fetch(request) {
      if (!serverUp) throw new TypeError('Network request failed');
      presented.push(await request.json());
      return new Response(JSON.stringify({ premium: true, subscription: null }));
    },
  });
  await startAccountSession({ id: 'player', provider: 'google', token: 'token' });
});

test('a purchase names its account, and is finished only once the server has it', async () => {
  storeAnswers('bought', BOUGHT);
  serverUp = false;
  expect(await subscribe(billing, PLAN, 'player')).toBe('notConfirmed');
  expect(Iap.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'player' },
    google: { obfuscatedAccountId: 'player' },
  });
  expect(Iap.finishTransaction).not.toHaveBeenCalled();

  serverUp = true;
  Iap.getAvailablePurchases.mockResolvedValue([BOUGHT]);
  expect(await restore(billing)).toBe('premium');
  expect(presented).toEqual([{ store: Platform.OS === 'ios' ? 'apple' : 'google', receipt: 'receipt' }]);
  expect(Iap.finishTransaction).toHaveBeenCalledTimes(1);
});

test.each([
  ['failed', { code: 'user-cancelled' }, 'cancelled'],
  ['bought', { ...BOUGHT, purchaseState: 'pending' }, 'pending'],
])('an unpaid purchase (%s) is not presented', async (event, value, outcome) => {
  storeAnswers(event, value);
  expect(await subscribe(billing, PLAN, 'player')).toBe(outcome);
  expect(presented).toEqual([]);
});
