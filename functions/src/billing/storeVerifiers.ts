export interface StoreVerifiers {}
