import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createCorrections } from '../content/correct';
import { Formulary } from '../content/propers/formulary';
import { DivinumOfficium } from '../content/upstreams/divinum-officium';

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A reader over small files in Divinum Officium's format, given by their paths, such as `missa/Latin/Day`. */
export function inventedMissal(files, corrections = []) {
  const folder = mkdtempSync(join(tmpdir(), 'hodie-missal-'));
  folders.push(folder);
  for (const [name, text] of Object.entries(files)) {
    const path = join(folder, 'web/www', `${name}.txt`);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, text);
  }
  return new DivinumOfficium(folder, createCorrections(corrections));
}

/** One file in Latin, and another that serves as all three of its translations. */
export function withTranslation(file, latin, translation) {
  return {
    [`missa/Latin/${file}`]: latin,
    [`missa/English/${file}`]: translation,
    [`missa/Espanol/${file}`]: translation,
    [`missa/Portugues/${file}`]: translation,
  };
}

export function inventedFormulary(latin, translation, { tide, otherFiles } = {}) {
  const missal = inventedMissal({ ...withTranslation('Sancti/Day', latin, translation), ...otherFiles });
  return new Formulary(missal, { file: 'Sancti/Day' }, tide);
}
