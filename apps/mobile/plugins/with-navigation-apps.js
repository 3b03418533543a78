const { isEqual } = require('es-toolkit');
const { withAndroidManifest, withInfoPlist } = require('expo/config-plugins');

const SCHEMES = ['com.sygic.aura', 'here-route', 'here-location', 'here.directions', 'wego'];

const viewIntent = (scheme) => ({
  action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
  data: [{ $: { 'android:scheme': scheme } }],
});

/** A phone tells whether Sygic or HERE is installed only to an app that declares their schemes. */
exports.withNavigationApps = (config) => {
  const withSchemes = withInfoPlist(config, (ios) => {
    const declared = ios.modResults.LSApplicationQueriesSchemes ?? [];
    ios.modResults.LSApplicationQueriesSchemes = [...new Set([...declared, ...SCHEMES])];
    return ios;
  });

  return withAndroidManifest(withSchemes, (android) => {
    const { manifest } = android.modResults;
    const ours = { intent: SCHEMES.map(viewIntent) };
    const others = (manifest.queries ?? []).filter((query) => !isEqual(query, ours));
    manifest.queries = [...others, ours];
    return android;
  });
};
