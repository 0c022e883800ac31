import type { Platform } from '@nestwick/contract';
import type { JWTVerifyGetKey } from 'jose';

export interface IdentityIssuer {
  provider: Platform;
  names: string[];
  audiences: string[];
  keys: JWTVerifyGetKey;
}
