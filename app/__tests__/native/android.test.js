import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {XMLParser} from 'fast-xml-parser';
import app from '../../app.json';
import {dependencies, version} from '../../package.json';

const android = (...path) => join(__dirname, '../../android', ...path);
const text = (file) => readFileSync(file, 'utf8');
const xml = (file) =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (name) => name === 'uses-permission',
  }).parse(text(file), true);

const {manifest} = xml(android('app/src/main/AndroidManifest.xml'));
const gradle = text(android('app/build.gradle'));
const resource = (path) => xml(android('app/src/main/res', path));
const permissionsOf = (declaring) => declaring['uses-permission'] ?? [];

// notifee's core comes compiled. These are from its published source.
const NOTIFEE_PERMISSIONS =
  `ACCESS_NETWORK_STATE ACCESS_NOTIFICATION_POLICY BROADCAST_CLOSE_SYSTEM_DIALOGS
  FOREGROUND_SERVICE FOREGROUND_SERVICE_DATA_SYNC INTERNET POST_NOTIFICATIONS RECEIVE_BOOT_COMPLETED
  SCHEDULE_EXACT_ALARM USE_FULL_SCREEN_INTENT VIBRATE WAKE_LOCK`.split(/\s+/);

test('carries our name, id, version and icon', () => {
  expect(resource('values/strings.xml').resources.string['#text']).toBe(
    app.displayName,
  );
  expect(gradle).toContain('applicationId "org.officereception.app"');
  expect(gradle).toContain(`versionName "${version}"`);
  expect(
    text(android('app/src/main/java/org/officereception/app/MainActivity.kt')),
  ).toContain(`getMainComponentName(): String = "${app.name}"`);
  expect(manifest.application.icon).toBe('@mipmap/ic_launcher');
  expect(
    resource('mipmap-anydpi-v26/ic_launcher.xml')['adaptive-icon'].foreground
      .drawable,
  ).toBe('@drawable/ic_launcher_mark');
  expect(
    resource('drawable/ic_launcher_mark.xml').vector.group.path,
  ).not.toHaveLength(0);
});

test('asks for the network and notifications alone, whatever its libraries declare', () => {
  const shortName = ({name}) => name.replace('android.permission.', '');
  const ofLibraries = Object.keys(dependencies)
    .map((name) =>
      android(
        '../../node_modules',
        name,
        'android/src/main/AndroidManifest.xml',
      ),
    )
    .filter(existsSync)
    .flatMap((file) => permissionsOf(xml(file).manifest).map(shortName));
  const ours = permissionsOf(manifest);
  const merged = new Set([
    ...ours.map(shortName),
    ...ofLibraries,
    ...NOTIFEE_PERMISSIONS,
  ]);
  ours
    .filter(({node}) => node === 'remove')
    .forEach((removed) => merged.delete(shortName(removed)));

  expect(ofLibraries).toContain('USE_BIOMETRIC');
  expect([...merged].sort()).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('turns with the tablet, can be locked to it, and stays light', () => {
  expect(manifest.application.activity).toMatchObject({
    screenOrientation: 'fullUser',
    lockTaskMode: 'if_whitelisted',
  });
  expect(resource('values/styles.xml').resources.style.parent).toContain(
    '.Light.',
  );
});

test("a release needs HTTPS and trusts the office's own authority", () => {
  const release = xml(android('app/src/release/AndroidManifest.xml'));
  const config = release.manifest.application.networkSecurityConfig.slice(1);

  expect(
    xml(android(`app/src/release/res/${config}.xml`))[
      'network-security-config'
    ],
  ).toEqual({
    'base-config': {
      cleartextTrafficPermitted: 'false',
      'trust-anchors': {certificates: [{src: 'system'}, {src: 'user'}]},
    },
  });
});

test('keeps its tokens out of backups and device transfers', () => {
  const {allowBackup, dataExtractionRules} = manifest.application;
  const rules = resource(`${dataExtractionRules.slice(1)}.xml`)[
    'data-extraction-rules'
  ];

  expect(allowBackup).toBe('false');
  for (const way of ['cloud-backup', 'device-transfer']) {
    expect(rules[way].exclude.map(({domain}) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
    ]);
  }
});

test("is signed with the builder's key, never one from the repository", () => {
  expect(gradle).toContain('project.property("RECEPTION_KEYSTORE")');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ['"]/);
  expect(readdirSync(android('app')).join()).not.toMatch(/\.(keystore|jks)/);
});

test('uploads nothing to Sentry as it builds', () => {
  expect(gradle + text(android('build.gradle'))).not.toMatch(/sentry/i);
});

test("Gradle's paths lead to the workspace's packages", () => {
  const pathsIn = (folder, file) =>
    [
      ...text(android(folder, file)).matchAll(/"([./]+node_modules[^"]+)"/g),
    ].map(([, path]) => android(folder, path));
  const paths = [
    ...pathsIn('.', 'settings.gradle'),
    ...pathsIn('app', 'build.gradle'),
  ];

  expect(paths).toHaveLength(6);
  expect(paths.filter((path) => !existsSync(path))).toEqual([]);
});
