import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import englishPrompts from '@/locales/native/en.json';
import frenchPrompts from '@/locales/native/fr.json';

import type { NativeChecks } from './types';
import { readPlistStrings } from './xml';

const PROMPT_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'] as const;
const PROMPTS_BY_LANGUAGE = { en: englishPrompts.ios, fr: frenchPrompts.ios };

function readInfoPlist(projectDirectory: string): Record<string, string[]> {
  return readPlistStrings(path.join(projectDirectory, 'ios/Unbought/Info.plist'));
}

export const IOS_CHECKS: NativeChecks = {
  'iOS declares no entitlement': (projectDirectory) => {
    const filePath = path.join(projectDirectory, 'ios/Unbought/Unbought.entitlements');
    assert.deepEqual(readPlistStrings(filePath), {});
  },

  'iOS has prompts for the camera and the photo library only': (projectDirectory) => {
    const keys = Object.keys(readInfoPlist(projectDirectory));
    assert.deepEqual(keys.filter((key) => key.endsWith('UsageDescription')).sort(), PROMPT_KEYS);
  },

  'iOS falls back to the English prompts': (projectDirectory) => {
    const infoPlist = readInfoPlist(projectDirectory);
    for (const key of PROMPT_KEYS) assert.deepEqual(infoPlist[key], [PROMPTS_BY_LANGUAGE.en[key]]);
  },

  'iOS has each prompt in English and French': (projectDirectory) => {
    for (const [language, prompts] of Object.entries(PROMPTS_BY_LANGUAGE)) {
      const filePath = `ios/Unbought/Supporting/${language}.lproj/InfoPlist.strings`;
      const lines = readFileSync(path.join(projectDirectory, filePath), 'utf8').trim().split('\n');
      const expectedLines = PROMPT_KEYS.map((key) => `${key} = "${prompts[key]}";`);
      assert.deepEqual(lines, expectedLines);
    }
  },

  'iOS enables the processing background mode only': (projectDirectory) => {
    assert.deepEqual(readInfoPlist(projectDirectory).UIBackgroundModes, ['processing']);
  },

  'iOS has no share extension target': (projectDirectory) => {
    const filePath = path.join(projectDirectory, 'ios/Unbought.xcodeproj/project.pbxproj');
    const productTypes = readFileSync(filePath, 'utf8').match(/com\.apple\.product-type[\w.-]+/g);
    assert.deepEqual(productTypes, ['com.apple.product-type.application']);
  },
};
