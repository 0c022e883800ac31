import { accountEndpoints } from './account';
import { geoEndpoints } from './geo';
import { mediaEndpoints } from './media';
import { postEndpoints } from './posts';
import { safetyEndpoints } from './safety';
import { socialEndpoints } from './social';
import { subscriptionEndpoints } from './subscription';

/** The server's routes, the app's calls and the OpenAPI file all come from this table. */
export const endpoints = {
  ...accountEndpoints,
  ...postEndpoints,
  ...mediaEndpoints,
  ...geoEndpoints,
  ...socialEndpoints,
  ...safetyEndpoints,
  ...subscriptionEndpoints,
};
