export interface StoreSettings {
  productIds: string[];
}
