export function createDeviceServices() {
  return {
    apiUrl: 'https://api.test',
    tokens: { readToken: jest.fn(async () => 'token'), writeToken: jest.fn(), deleteToken: jest.fn() },
    files: {
      viewFile: jest.fn(),
      shareFile: jest.fn(),
      printFile: jest.fn(),
      printHtml: jest.fn(),
      readFile: jest.fn(),
      createUploadBody: jest.fn(),
    },
    billing: {
      store: 'app_store',
      getOffers: jest.fn(async () => [
        { plan: 'personal', displayPrice: '¥1,000', hasTrial: true },
        { plan: 'team', displayPrice: '¥3,000', hasTrial: true },
        { plan: 'business', displayPrice: '¥9,000', hasTrial: true },
      ]),
      getPlan: jest.fn(async () => null),
      startTrial: jest.fn(async () => 'cancelled'),
      purchase: jest.fn(async () => 'cancelled'),
      cancel: jest.fn(async () => undefined),
      resumeRenewal: jest.fn(async () => undefined),
      restore: jest.fn(async () => null),
      onPurchase: jest.fn(() => jest.fn()),
    },
    push: {
      getPermission: jest.fn(async () => 'granted'),
      register: jest.fn(async () => undefined),
      openSettings: jest.fn(async () => undefined),
      scheduleLocal: jest.fn(async () => undefined),
      showNow: jest.fn(async () => undefined),
      clearAll: jest.fn(async () => undefined),
      onOpen: jest.fn(() => jest.fn()),
    },
  };
}
