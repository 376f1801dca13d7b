// Checks what can be checked of the Android and iOS builds without either SDK.
import assert from 'node:assert/strict';
import { cpSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { before, describe, test } from 'node:test';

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

test('iOS has the scene life cycle, without which iOS 27 stops the app', () => {
  const [scene] =
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  assert.equal(scene.UISceneDelegateClassName, 'EXExpoAppSceneDelegate');
});

test('iOS asks for no push entitlement, which a free account cannot sign', () => {
  assert.deepEqual(Object.keys(ios.entitlements), ['com.apple.security.application-groups']);
});

test('`npm start` lets the CLI sign in, as Expo Go on an iPhone needs', () => {
  assert.doesNotMatch(JSON.parse(readFileSync('package.json', 'utf8')).scripts.start, /offline/i);
});

describe('the generated native projects', () => {
  // A copy, since generating them also rewrites package.json.
  const COPY = '.build/native';
  const generated = (path) => readFileSync(join(COPY, path), 'utf8');

  before(() => {
    rmSync(COPY, { recursive: true, force: true });
    for (const path of ['app.json', 'package.json', 'assets', 'plugins'])
      cpSync(path, join(COPY, path), { recursive: true });
    expo(`prebuild ${COPY} --no-install`);
  });

  test('Android drops a replayed share before anything reads it', () => {
    assert.match(
      generated('android/app/src/main/java/app/videoseotoolkit/MainActivity.kt'),
      /fun onCreate[^]*LAUNCHED_FROM_HISTORY[^]*ACTION_SEND[^]*intent = [^]*super\.onCreate/,
    );
  });

  test('iOS leaves its window to the scene, and is signed without push', () => {
    const delegate = generated('ios/VideoSEOToolkit/AppDelegate.swift');
    assert.match(delegate, /ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(delegate, /UIWindow\(frame/);
    assert.doesNotMatch(generated('ios/VideoSEOToolkit/VideoSEOToolkit.entitlements'), /aps-environment/);
  });
});
