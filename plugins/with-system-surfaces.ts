import { withPlugins, type ConfigPlugin } from 'expo/config-plugins';

import { withAndroidActions } from './with-android-actions';
import { withIosActions } from './with-ios-actions';
import { withLauncherAliases } from './with-launcher-aliases';
import { withReleasePrivacy } from './with-release-privacy';

/** List this plugin first: mods run in reverse order, and these amend what the libraries generate. */
const withSystemSurfaces: ConfigPlugin = (config) =>
  withPlugins(config, [withIosActions, withAndroidActions, withLauncherAliases, withReleasePrivacy]);

export default withSystemSurfaces;
