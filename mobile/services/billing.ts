import type { Receipt } from '@nestwick/contract';

export interface Billing {
  getProducts(): Promise<{ productId: string }[]>;
  purchase(productId: string): Promise<Receipt | null>;
  restore(): Promise<Receipt[]>;
  status(): Promise<Receipt | null>;
}
