import { execFileSync } from 'node:child_process';

type ManifestElement = { $: Record<string, string> };

function generateNativeConfig(appVariant: string) {
  const args = [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
  const env = {
    ...process.env,
    APP_VARIANT: appVariant,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  const { android, ios } = JSON.parse(
    execFileSync(process.execPath, args, { env, encoding: 'utf8' }),
  )._internal.modResults;
  const permissions: ManifestElement[] = android.manifest.manifest['uses-permission'];
  return {
    infoPlist: ios.infoPlist,
    applicationAttributes: android.manifest.manifest.application[0].$,
    requestedPermissions: permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name']),
    removedPermissions: permissions
      .filter(({ $ }) => $['tools:node'] === 'remove')
      .map(({ $ }) => $['android:name']),
  };
}

describe('the release configuration', () => {
  const release = generateNativeConfig('');

  it('requests only the vibration permission', () => {
    expect(release.requestedPermissions).toEqual(['android.permission.VIBRATE']);
  });

  it('removes INTERNET from the manifests of libraries too', () => {
    expect(release.removedPermissions).toContain('android.permission.INTERNET');
  });

  it('disables Android backup', () => {
    expect(release.applicationAttributes['android:allowBackup']).toBe('false');
  });

  it('declares both languages', () => {
    expect(release.infoPlist.CFBundleLocalizations).toEqual(['es', 'en']);
    expect(release.applicationAttributes['android:localeConfig']).toBe('@xml/locales_config');
  });
});

it('keeps INTERNET for a development build', () => {
  expect(generateNativeConfig('development').requestedPermissions).toContain(
    'android.permission.INTERNET',
  );
});
