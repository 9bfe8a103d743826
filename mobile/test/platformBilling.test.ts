import * as iap from 'expo-iap';
import { Platform } from 'react-native';
import { billingService } from '../platform/billing';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  isEligibleForIntroOfferIOS: async () => true,
  purchaseUpdatedListener: jest.fn(() => ({ remove: jest.fn() })),
  purchaseErrorListener: jest.fn(() => ({ remove: jest.fn() })),
}));

const SKU = 'hakobicho.team.monthly';
const PURCHASE = { productId: SKU, purchaseState: 'purchased', purchaseToken: 'token' };
const PAID_PHASE = { formattedPrice: '¥2,980', priceAmountMicros: '2980000000' };
const FREE_PHASE = { formattedPrice: '無料', priceAmountMicros: '0' };
const PRODUCT = Platform.select({
  ios: {
    displayPrice: '¥2,980',
    introductoryPricePaymentModeIOS: 'free-trial',
    subscriptionGroupIdIOS: 'group',
  },
  android: {
    displayPrice: '無料',
    subscriptionOffers: [
      { offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [FREE_PHASE, PAID_PHASE] } },
      { offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [PAID_PHASE] } },
    ],
  },
});

/** Makes the next purchase request deliver `event` to every listener added through `addListener`. */
function emitEventOnRequest(addListener, event) {
  iap.requestPurchase.mockImplementation(async () =>
    addListener.mock.calls.forEach(([listener]) => listener(event)),
  );
}

const getLastRequest = () => iap.requestPurchase.mock.lastCall[0].request;

beforeEach(() => {
  jest.clearAllMocks();
  iap.fetchProducts.mockResolvedValue([{ ...PRODUCT, id: SKU, type: 'subs', platform: Platform.OS }]);
  iap.getAvailablePurchases.mockResolvedValue([]);
  emitEventOnRequest(iap.purchaseUpdatedListener, PURCHASE);
});

it('offers the recurring price and the trial', async () => {
  expect(await billingService.getOffers()).toEqual([
    { plan: 'team', displayPrice: '¥2,980', hasTrial: true },
  ]);
});

it('returns the proof of a paid purchase', async () => {
  const store = Platform.select({ ios: 'app_store', android: 'google_play' });
  expect(await billingService.purchase('team', 'business')).toMatchObject({
    proof: { store, token: 'token' },
  });
});

it('requests a trial with the business id attached', async () => {
  await billingService.startTrial('team', 'business');
  expect(getLastRequest()).toEqual(
    Platform.select({
      ios: { apple: { sku: SKU, appAccountToken: 'business' } },
      android: {
        google: {
          skus: [SKU],
          subscriptionOffers: [{ sku: SKU, offerToken: 'trial' }],
          obfuscatedAccountId: 'business',
        },
      },
    }),
  );
});

it.each([
  ['hakobicho.personal.monthly', 'with-time-proration'],
  ['hakobicho.business.monthly', 'deferred'],
])('replaces %s instead of adding a second subscription', async (oldProductId, replacementMode) => {
  iap.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, productId: oldProductId, purchaseToken: 'old' },
  ]);
  await billingService.purchase('team', 'business');
  expect(getLastRequest()).toMatchObject(
    Platform.select({
      ios: { apple: { sku: SKU } },
      android: {
        google: {
          purchaseToken: 'old',
          subscriptionProductReplacementParams: { oldProductId, replacementMode },
        },
      },
    }),
  );
});

it('completes when the store returns the purchase without an event', async () => {
  iap.requestPurchase.mockResolvedValue(PURCHASE);
  expect(await billingService.purchase('team', 'business')).toMatchObject({ plan: 'team' });
});

it('reports an unpaid purchase as pending', async () => {
  emitEventOnRequest(iap.purchaseUpdatedListener, { ...PURCHASE, purchaseState: 'pending' });
  expect(await billingService.purchase('team', 'business')).toBe('pending');
});

it.each([
  [iap.ErrorCode.UserCancelled, 'cancelled'],
  [iap.ErrorCode.DeferredPayment, 'pending'],
])('reports the error %s as %s', async (code, expected) => {
  emitEventOnRequest(iap.purchaseErrorListener, { code });
  expect(await billingService.purchase('team', 'business')).toBe(expected);
});

it('does not report an order a second time through onPurchase', async () => {
  const listener = jest.fn();
  billingService.onPurchase(listener);
  await billingService.purchase('team', 'business');
  expect(listener).not.toHaveBeenCalled();
});
