import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';

import { listAndroidLibraryDirectories } from './autolinking';
import type { NativeChecks } from './types';
import { findElements, getElement, readXml, type XmlElement } from './xml';

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';

const EXPECTED_PERMISSIONS = [
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.VIBRATE',
  WRITE_STORAGE_PERMISSION,
  'com.android.vending.BILLING',
];

// Only Gradle fetches the manifests of these Maven artifacts, so each has one known entry here.
const UNUSED_PERMISSION_BY_ARTIFACT = {
  biometric: 'android.permission.USE_BIOMETRIC',
  'firebase-messaging': 'com.google.android.c2dm.permission.RECEIVE',
  installreferrer: 'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  ShortcutBadger: 'android.permission.READ_APP_BADGE',
};

const BACKUP_DOMAINS = [
  'root',
  'file',
  'database',
  'sharedpref',
  'external',
  'device_root',
  'device_file',
  'device_database',
  'device_sharedpref',
];
const EXCLUDE_ALL_RULES = {
  include: [],
  exclude: BACKUP_DOMAINS.map((domain) => ({ domain, path: '.' })),
};
const TRANSFERRED_PATHS = [
  { domain: 'file', path: 'SQLite' },
  { domain: 'file', path: 'photos' },
];

function readManifest(projectDirectory: string): XmlElement {
  const filePath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  return getElement(readXml(filePath), 'manifest');
}

function getName(element: XmlElement): string | undefined {
  return element.attribs['android:name'];
}

function listRemovedPermissions(projectDirectory: string) {
  return findElements(readManifest(projectDirectory), 'uses-permission')
    .filter(({ attribs }) => attribs['tools:node'] === 'remove')
    .map(getName);
}

function listDeclaredPermissions(projectDirectory: string) {
  return [
    path.join(projectDirectory, 'android/app'),
    ...listAndroidLibraryDirectories(projectDirectory),
  ]
    .map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((filePath) => findElements(readXml(filePath), 'uses-permission'))
    .map(getName);
}

function readBackupRules(projectDirectory: string, resourcePath: string, sectionName: string) {
  const filePath = path.join(projectDirectory, 'android/app/src/main/res', resourcePath);
  const section = getElement(readXml(filePath), sectionName);
  return {
    include: findElements(section, 'include').map(({ attribs }) => attribs),
    exclude: findElements(section, 'exclude').map(({ attribs }) => attribs),
  };
}

export const ANDROID_CHECKS: NativeChecks = {
  'Android and its linked libraries request the expected permissions only': (projectDirectory) => {
    const removedPermissions = listRemovedPermissions(projectDirectory);
    const permissions = listDeclaredPermissions(projectDirectory).filter(
      (permission) => !removedPermissions.includes(permission),
    );
    assert.deepEqual([...new Set(permissions)].sort(), EXPECTED_PERMISSIONS);
  },

  'Android removes the unused permissions of Maven dependencies': (projectDirectory) => {
    const removedPermissions = listRemovedPermissions(projectDirectory);
    for (const [artifact, permission] of Object.entries(UNUSED_PERMISSION_BY_ARTIFACT)) {
      assert.ok(
        removedPermissions.includes(permission),
        `${permission} (${artifact}) is not blocked`,
      );
    }
  },

  'Android limits the storage permission to API 28': (projectDirectory) => {
    const maxSdkVersions = findElements(readManifest(projectDirectory), 'uses-permission')
      .filter((element) => getName(element) === WRITE_STORAGE_PERMISSION)
      .map(({ attribs }) => attribs['android:maxSdkVersion']);
    assert.deepEqual(maxSdkVersions, ['28']);
  },

  'Android references the backup rules': (projectDirectory) => {
    const { attribs } = getElement(readManifest(projectDirectory), 'application');
    assert.equal(attribs['android:allowBackup'], 'true');
    assert.equal(attribs['android:fullBackupContent'], '@xml/backup_rules');
    assert.equal(attribs['android:dataExtractionRules'], '@xml/data_extraction_rules');
  },

  'Android 12 and later exclude everything from cloud backup': (projectDirectory) => {
    const rules = readBackupRules(
      projectDirectory,
      'xml/data_extraction_rules.xml',
      'cloud-backup',
    );
    assert.deepEqual(rules, EXCLUDE_ALL_RULES);
  },

  'Android 12 and later transfer the database and photos only': (projectDirectory) => {
    const rules = readBackupRules(
      projectDirectory,
      'xml/data_extraction_rules.xml',
      'device-transfer',
    );
    assert.deepEqual(rules, { include: TRANSFERRED_PATHS, exclude: [] });
  },

  'Android 9 to 11 copy the database and photos in a device transfer only': (projectDirectory) => {
    const rules = readBackupRules(
      projectDirectory,
      'xml-v28/backup_rules.xml',
      'full-backup-content',
    );
    const include = TRANSFERRED_PATHS.map((rule) => ({
      ...rule,
      requireFlags: 'deviceToDeviceTransfer',
    }));
    assert.deepEqual(rules, { include, exclude: [] });
  },

  'Android 7 and 8 exclude everything from backup': (projectDirectory) => {
    const rules = readBackupRules(projectDirectory, 'xml/backup_rules.xml', 'full-backup-content');
    assert.deepEqual(rules, EXCLUDE_ALL_RULES);
  },

  'Android receives shared plain text only': (projectDirectory) => {
    const mimeTypes = findElements(readManifest(projectDirectory), 'intent-filter')
      .filter((filter) => getName(getElement(filter, 'action')) === 'android.intent.action.SEND')
      .flatMap((filter) => findElements(filter, 'data'))
      .map(({ attribs }) => attribs['android:mimeType']);
    assert.deepEqual(mimeTypes, ['text/plain']);
  },
};
