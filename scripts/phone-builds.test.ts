// Checks what can be checked of the Android and iOS builds without either SDK.
import assert from 'node:assert/strict';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';

import { expo } from './expo';

const FOLDER = '.build/phone';
const MAX_BUNDLE_BYTES = 5_000_000;

const { android, ios } = JSON.parse(expo('config --type introspect --json'))._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const names = (elements = []) => elements.map((element) => element.$['android:name']);

test('both platforms compile to Hermes bytecode of at most 5 MB', (context) => {
  expo(`export --platform android --platform ios --output-dir ${FOLDER}`);
  for (const platform of ['android', 'ios']) {
    const folder = join(FOLDER, '_expo/static/js', platform);
    const { size } = statSync(
      join(
        folder,
        readdirSync(folder).find((name) => name.endsWith('.hbc')),
      ),
    );
    context.diagnostic(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size <= MAX_BUNDLE_BYTES, `The ${platform} bundle is ${size} bytes`);
  }
});

test('Android receives shared text and links in our scheme', () => {
  const filters = application.activity[0]['intent-filter'];
  const dataFor = (action) =>
    filters
      .filter((filter) => names(filter.action).includes(action))
      .flatMap((filter) => filter.data.map(({ $ }) => $));
  assert.deepEqual(dataFor('android.intent.action.SEND'), [{ 'android:mimeType': 'text/plain' }]);
  assert.deepEqual(dataFor('android.intent.action.VIEW'), [{ 'android:scheme': 'videoseo' }]);
});

test('Android asks only for the permissions in use', () => {
  const asked = names(manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove'));
  assert.deepEqual(
    asked.sort(),
    ['INTERNET', 'POST_NOTIFICATIONS', 'VIBRATE'].map((name) => `android.permission.${name}`),
  );
});

test('Android has room for History, and can reach a model on the home network', () => {
  assert.equal(android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB').value, '256');
  assert.equal(application.$['android:usesCleartextTraffic'], 'true');
});

test('iOS runs background checks, receives shares, and asks only for the local network', () => {
  const { infoPlist, entitlements } = ios;
  assert.ok(infoPlist.UIBackgroundModes.includes('processing'));
  assert.equal(infoPlist.BGTaskSchedulerPermittedIdentifiers.length, 1);
  assert.deepEqual(entitlements['com.apple.security.application-groups'], ['group.app.videoseotoolkit']);
  assert.deepEqual(infoPlist.NSAppTransportSecurity, {
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: true,
  });
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocalNetworkUsageDescription'],
  );
});
