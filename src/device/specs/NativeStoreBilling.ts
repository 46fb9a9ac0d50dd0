import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface NativeProduct {
  displayPrice: string;
  /** An ISO 8601 duration, such as `P1M`. */
  billingPeriod: string;
}

export interface NativePurchase {
  transactionId: string;
  receipt: string;
  isPending: boolean;
}

export interface NativePurchaseResult {
  resultCode: 'ok' | 'pending' | 'cancelled' | 'refused' | 'already-owned';
  purchases: NativePurchase[];
}

export interface Spec extends TurboModule {
  getProduct(productId: string): Promise<NativeProduct>;
  purchaseProduct(
    productId: string,
    userId: string,
  ): Promise<NativePurchaseResult>;
  restorePurchases(): Promise<NativePurchaseResult>;
  getUnfinishedPurchases(): Promise<NativePurchase[]>;
  finishTransaction(transactionId: string): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('StoreBilling');
