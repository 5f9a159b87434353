import configPlugins from 'expo/config-plugins.js';

const { AndroidConfig, withAndroidManifest } = configPlugins;

/**
 * The interface is in English, but Android mirrors it if the system language is Arabic or Hebrew. That
 * also displaces the 3D view and its dimension labels. iOS mirrors only an app that has such a translation.
 */
export default function withLeftToRightLayout(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['android:supportsRtl'] = 'false';
    return manifestConfig;
  });
}
