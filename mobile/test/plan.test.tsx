import { billingRoutes } from '@hakobicho/domain/contract/billing/billing';
import { incomeRoutes } from '@hakobicho/domain/contract/incomes';
import { screen, waitFor } from '@testing-library/react-native';
import { ApiError } from '../src/api/errors';
import { createBusinessApi } from './support/businessApi';
import { createDeviceServices } from './support/deviceServices';
import { pressButton, renderApp } from './support/renderApp';

const TRIAL_BUTTON = '7日間無料で試す';
const SUBSCRIPTION = {
  store: 'app_store',
  expiresAt: '2099-01-01T00:00:00.000Z',
  isTrial: false,
  renewalPlan: 'personal',
  isInGracePeriod: false,
};

let backend;
let services;
let status;
let purchase;

beforeEach(() => {
  backend = createBusinessApi();
  services = createDeviceServices();
  status = {
    plan: 'free',
    subscription: null,
    trialEndsAt: null,
    isTrialAvailable: true,
    enabledStores: ['app_store'],
  };
  purchase = {
    plan: 'personal',
    proof: { store: 'app_store', token: 'token' },
    finishTransaction: jest.fn(async () => undefined),
  };
  backend.api.handleRoute(billingRoutes.getPlan, () => status);
  backend.api.handleRoute(billingRoutes.submitPurchase, () =>
    Object.assign(status, { plan: 'personal', subscription: SUBSCRIPTION, isTrialAvailable: false }),
  );
});

function rejectRoute(route, code, details?) {
  backend.api.handleRoute(route, () => {
    throw new ApiError(code, details);
  });
}

describe('a 403 from a plan gate', () => {
  beforeEach(() =>
    rejectRoute(incomeRoutes.list, 'plan_required', [{ field: 'feature', problem: 'drivers' }]),
  );

  it('leads to the lowest plan with the feature, at the store’s price', async () => {
    await renderApp('incomes', backend, services);
    await pressButton('プランを見る');
    expect(await screen.findByText(/^チーム 体験後は月額¥3,000/)).toBeOnTheScreen();
  });

  it('offers more seats when the plan already has drivers', async () => {
    backend.account.memberships[0].plan = 'team';
    await renderApp('incomes', backend, services);
    expect(await screen.findByText('ビジネスプランなら30人まで招待できます')).toBeOnTheScreen();
  });
});

describe('a purchase', () => {
  it('is finished after the API accepts its proof', async () => {
    services.billing.startTrial.mockResolvedValue(purchase);
    await renderApp('plan', backend, services);
    await pressButton(TRIAL_BUTTON);
    await screen.findByText(/日に自動更新されます/);
    expect(purchase.finishTransaction).toHaveBeenCalled();
  });

  it('stays unfinished when the API refuses its proof', async () => {
    services.billing.startTrial.mockResolvedValue(purchase);
    rejectRoute(billingRoutes.submitPurchase, 'purchase_invalid');
    await renderApp('plan', backend, services);
    await pressButton(TRIAL_BUTTON);
    await screen.findByText(/プランは変更されていません/);
    expect(purchase.finishTransaction).not.toHaveBeenCalled();
  });

  it('is finished when its subscription has already ended', async () => {
    services.billing.onPurchase.mockImplementation((listener) => {
      listener(purchase);
      return jest.fn();
    });
    rejectRoute(billingRoutes.submitPurchase, 'purchase_inactive');
    await renderApp('menu', backend, services);
    await waitFor(() => expect(purchase.finishTransaction).toHaveBeenCalled());
  });

  it('shows an error when the store refuses it', async () => {
    services.billing.startTrial.mockRejectedValue(new Error('Payment declined'));
    await renderApp('plan', backend, services);
    await pressButton(TRIAL_BUTTON);
    expect(await screen.findByText(/ストアでの手続きを完了できませんでした/)).toBeOnTheScreen();
  });

  it('does not start while the store account serves another business', async () => {
    services.billing.getPlan.mockResolvedValue(purchase);
    rejectRoute(billingRoutes.submitPurchase, 'purchase_used_elsewhere');
    await renderApp('plan', backend, services);
    await pressButton(TRIAL_BUTTON);
    await screen.findByText(/別の事業で使われています/);
    expect(services.billing.startTrial).not.toHaveBeenCalled();
  });

  it('that was interrupted is delivered at the next start', async () => {
    services.billing.getPlan.mockResolvedValue(purchase);
    await renderApp('menu', backend, services);
    await waitFor(() => expect(status.plan).toBe('personal'));
  });

  it('can be restored', async () => {
    services.billing.restore.mockResolvedValue(purchase);
    await renderApp('plan', backend, services);
    await pressButton('購入を復元');
    expect(await screen.findByText(/日に自動更新されます/)).toBeOnTheScreen();
  });
});

it.each([
  ['the API cannot verify this store', { enabledStores: [] }],
  [
    'another store bills the business',
    { plan: 'personal', subscription: { ...SUBSCRIPTION, store: 'google_play' } },
  ],
])('sells no plan while %s', async (_name, fields) => {
  Object.assign(status, fields);
  await renderApp('plan', backend, services);
  await screen.findByText(/¥3,000/);
  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('shows a banner that opens the settings when notifications are denied', async () => {
  services.push.getPermission.mockResolvedValue('denied');
  await renderApp('plan', backend, services);
  await pressButton('設定を開く');
  await waitFor(() => expect(services.push.openSettings).toHaveBeenCalled());
});
