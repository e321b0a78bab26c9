import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { listLinkedKotlinClasses, listLinkedSwiftClasses } from './autolinking';
import type { NativeChecks } from './types';

registerDynamicLanguage({ kotlin, swift });

function assertLinked(linkedClasses: string[], expectedClasses: string[]): void {
  for (const className of expectedClasses) {
    assert.ok(linkedClasses.includes(className), `Autolinking did not resolve ${className}`);
  }
}

// The parser marks unexpected input with an ERROR node, and a missing token with an empty node.
function findSyntaxErrors(node: SgNode): SgNode[] {
  if (node.kind() === 'ERROR' || node.text() === '') return [node];
  return node.children().flatMap(findSyntaxErrors);
}

function assertValidSyntax(projectDirectory: string, language: string, extension: string): void {
  const modulesDirectory = path.join(projectDirectory, 'modules');
  const filePaths = readdirSync(modulesDirectory, { recursive: true, encoding: 'utf8' }).filter(
    (filePath) => filePath.endsWith(extension),
  );
  assert.ok(filePaths.length > 0, `modules/ contains no ${extension} file`);

  const errorLocations = filePaths.flatMap((filePath) => {
    const source = readFileSync(path.join(modulesDirectory, filePath), 'utf8');
    const errors = findSyntaxErrors(parse(language, source).root());
    return errors.map((node) => `modules/${filePath}:${node.range().start.line + 1}`);
  });
  assert.deepEqual(errorLocations, []);
}

export const MODULE_CHECKS: NativeChecks = {
  'iOS links both local modules': (projectDirectory) => {
    assertLinked(listLinkedSwiftClasses(projectDirectory), [
      'AppStoreBillingModule',
      'BackupExclusionSubscriber',
    ]);
  },

  'Android links both local modules': (projectDirectory) => {
    assertLinked(listLinkedKotlinClasses(projectDirectory), [
      'app.unbought.storebilling.PlayBillingModule',
      'app.unbought.deviceprivacy.DevicePrivacyPackage',
    ]);
  },

  'Swift sources parse': (projectDirectory) =>
    assertValidSyntax(projectDirectory, 'swift', '.swift'),

  'Kotlin sources parse': (projectDirectory) =>
    assertValidSyntax(projectDirectory, 'kotlin', '.kt'),
};
