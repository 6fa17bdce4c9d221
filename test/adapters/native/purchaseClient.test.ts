import * as Iap from 'expo-iap';
import { createPurchaseClient } from '../../../src/adapters/native/purchaseClient';
import type { PurchaseClient, PurchaseEvent } from '../../../src/services/purchaseClient';

jest.mock('expo-iap', () => ({
  __esModule: true,
  // expo-iap imports its own entry point, so the real module can load only after this factory has returned.
  get ErrorCode() {
    return jest.requireActual('expo-iap').ErrorCode;
  },
  get createPurchaseError() {
    return jest.requireActual('expo-iap').createPurchaseError;
  },
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  initConnection: jest.fn(),
  purchaseErrorListener: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const library = jest.mocked(Iap);
const { ErrorCode } = Iap;
const PRODUCT_ID = 'remove_ads';

let client: PurchaseClient;
let events: PurchaseEvent[];

function buildPurchase(overrides: Partial<Iap.Purchase> = {}) {
  return { productId: PRODUCT_ID, purchaseState: 'purchased', purchaseToken: 'token', ...overrides } as Iap.Purchase;
}

function buildError(code: Iap.ErrorCode) {
  return Iap.createPurchaseError({ code, message: code });
}

function emitPurchase(overrides: Partial<Iap.Purchase> = {}) {
  library.purchaseUpdatedListener.mock.calls.forEach(([listener]) => listener(buildPurchase(overrides)));
}

function emitError(code: Iap.ErrorCode) {
  library.purchaseErrorListener.mock.calls.forEach(([listener]) => listener({ name: '', message: code, code }));
}

beforeEach(() => {
  jest.resetAllMocks();
  library.initConnection.mockResolvedValue(true);
  library.getAvailablePurchases.mockResolvedValue([]);
  library.fetchProducts.mockResolvedValue([{ id: PRODUCT_ID, displayPrice: '2,99 €' } as Iap.Product]);
  events = [];
  client = createPurchaseClient(PRODUCT_ID);
  client.addListener((event) => events.push(event));
});

describe('connection', () => {
  test('creating the client opens no connection', () => {
    expect(library.initConnection).not.toHaveBeenCalled();
  });

  test('concurrent calls share one connection', async () => {
    await Promise.all([client.getPrice(), client.findOwnedPurchase()]);

    expect(library.initConnection).toHaveBeenCalledTimes(1);
  });

  test('the call after a failed connection connects again', async () => {
    library.initConnection.mockRejectedValueOnce(buildError(ErrorCode.InitConnection));
    await expect(client.getPrice()).rejects.toThrow();

    expect(await client.getPrice()).toBe('2,99 €');
  });

  test('the call after a disconnection event connects again', async () => {
    await client.getPrice();
    emitError(ErrorCode.ServiceDisconnected);

    await client.getPrice();

    expect(library.initConnection).toHaveBeenCalledTimes(2);
  });

  test('connecting again does not duplicate events', async () => {
    library.initConnection.mockResolvedValueOnce(false);
    await expect(client.getPrice()).rejects.toThrow();
    await client.getPrice();

    emitPurchase();

    expect(events).toHaveLength(1);
  });

  test('a transaction that the store replays while connecting is reported', async () => {
    library.initConnection.mockImplementation(async () => {
      emitPurchase();
      return true;
    });

    await client.findOwnedPurchase();

    expect(events).toMatchObject([{ type: 'purchased' }]);
  });
});

test('getPrice rejects when the store does not list the product', async () => {
  library.fetchProducts.mockResolvedValue([]);

  await expect(client.getPrice()).rejects.toThrow(PRODUCT_ID);
});

describe('purchase request', () => {
  test('the request names the product for both stores', async () => {
    await client.requestPurchase();

    expect(library.requestPurchase).toHaveBeenCalledWith({
      type: 'in-app',
      request: { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID] } },
    });
  });

  test('a paid purchase is reported with its token', async () => {
    await client.requestPurchase();

    emitPurchase();

    expect(events).toMatchObject([{ type: 'purchased', purchase: { token: 'token' } }]);
  });

  test('a pending purchase is reported again when it is paid', async () => {
    await client.requestPurchase();

    emitPurchase({ purchaseState: 'pending' });
    emitPurchase();

    expect(events).toMatchObject([{ type: 'pending' }, { type: 'purchased' }]);
  });

  test('a purchase in an unknown state is a failure', async () => {
    await client.requestPurchase();

    emitPurchase({ purchaseState: 'unknown' });

    expect(events).toEqual([{ type: 'failed' }]);
  });

  test.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.Pending, 'pending'],
    [ErrorCode.AlreadyOwned, 'already_owned'],
    [ErrorCode.NetworkError, 'store_unreachable'],
    [ErrorCode.BillingUnavailable, 'store_unreachable'],
    [ErrorCode.PurchaseError, 'failed'],
  ])('the error event %s is reported as %s', async (code, type) => {
    await client.requestPurchase();

    emitError(code);

    expect(events).toEqual([{ type }]);
  });

  test('a rejection followed by its error event is reported once', async () => {
    library.requestPurchase.mockRejectedValue(buildError(ErrorCode.UserCancelled));

    await client.requestPurchase();
    emitError(ErrorCode.UserCancelled);

    expect(events).toEqual([{ type: 'cancelled' }]);
  });

  test('an error event followed by its rejection is reported once', async () => {
    library.requestPurchase.mockImplementation(() => {
      emitError(ErrorCode.UserCancelled);
      throw buildError(ErrorCode.UserCancelled);
    });

    await client.requestPurchase();

    expect(events).toEqual([{ type: 'cancelled' }]);
  });

  test('a refused connection is reported as store_unreachable', async () => {
    library.initConnection.mockResolvedValue(false);

    await client.requestPurchase();

    expect(events).toEqual([{ type: 'store_unreachable' }]);
  });
});

describe('events without a request', () => {
  beforeEach(() => client.findOwnedPurchase());

  test('an error event is ignored', () => {
    emitError(ErrorCode.QueryProduct);

    expect(events).toEqual([]);
  });

  test.each([{ productId: 'other_product' }, { revocationDateIOS: 1_780_000_000_000 }])(
    'a purchase with %j is ignored',
    (overrides) => {
      emitPurchase(overrides);

      expect(events).toEqual([]);
    },
  );

  test('a removed listener is not called', () => {
    const listener = jest.fn();
    client.addListener(listener)();

    emitPurchase();

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('owned purchase', () => {
  function findAmong(...purchases: Iap.Purchase[]) {
    library.getAvailablePurchases.mockResolvedValue(purchases);
    return client.findOwnedPurchase();
  }

  test('a purchase completed while the app was closed is found', async () => {
    expect(await findAmong(buildPurchase())).toMatchObject({ token: 'token' });
  });

  test.each<Partial<Iap.Purchase>>([
    { productId: 'other_product' },
    { purchaseState: 'pending' },
    { revocationDateIOS: 1_780_000_000_000 },
  ])('a purchase with %j is not owned', async (overrides) => {
    expect(await findAmong(buildPurchase(overrides))).toBeNull();
  });

  test('finish completes the transaction without consuming it', async () => {
    await (await findAmong(buildPurchase()))!.finish();

    expect(library.finishTransaction).toHaveBeenCalledWith({ purchase: buildPurchase(), isConsumable: false });
  });

  test('finish skips a purchase that is already acknowledged', async () => {
    await (await findAmong(buildPurchase({ isAcknowledgedAndroid: true })))!.finish();

    expect(library.finishTransaction).not.toHaveBeenCalled();
  });

  test('findOwnedPurchase does not synchronise, which could show a sign-in prompt', async () => {
    await client.findOwnedPurchase();

    expect(library.restorePurchases).not.toHaveBeenCalled();
  });

  test('restorePurchase finds a purchase that synchronising reveals', async () => {
    library.restorePurchases.mockImplementation(async () => {
      library.getAvailablePurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await client.restorePurchase()).toMatchObject({ token: 'token' });
  });

  test('restorePurchase rejects when synchronising fails', async () => {
    library.restorePurchases.mockRejectedValue(buildError(ErrorCode.SyncError));

    await expect(client.restorePurchase()).rejects.toThrow();
  });
});
