import { ErrorCode } from 'expo-iap';
import type { PurchaseEvent } from '../../services/purchaseClient';

export type UnpaidEventType = Exclude<PurchaseEvent['type'], 'purchased'>;

/** `error` is a rejection or an error event of expo-iap. An event is a plain object, not an `Error`. */
export function classifyPurchaseError(error: unknown): UnpaidEventType {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : undefined;
  switch (code) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.DeferredPayment:
    case ErrorCode.Pending:
      return 'pending';
    case ErrorCode.AlreadyOwned:
    case ErrorCode.DuplicatePurchase:
      return 'already_owned';
    case ErrorCode.BillingUnavailable:
    case ErrorCode.ConnectionClosed:
    case ErrorCode.IapNotAvailable:
    case ErrorCode.InitConnection:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
      return 'store_unreachable';
    default:
      return 'failed';
  }
}
