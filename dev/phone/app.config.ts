import 'tsx/cjs';
import { withNativeSettings } from '../../mobile/nativeConfig';
import { appConfig } from '../appConfig';

const { name, scheme, ios, android } = appConfig;

// Under ids of its own, so that it installs beside the store's build.
export default withNativeSettings({
  ...appConfig,
  name: `${name} Dev`,
  scheme: `${scheme}-dev`,
  ios: { ...ios, bundleIdentifier: `${ios?.bundleIdentifier}.dev` },
  android: { ...android, package: `${android?.package}.dev` },
});
