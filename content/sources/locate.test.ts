import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { scratchFolder } from '../../test/scratchFolder';
import { SourcesUnreachable } from '../errors';
import { locateSources } from './locate';

const quietly = () => undefined;
const NO_MIRROR = join(__dirname, 'no-such-folder');

function localUpstream() {
  const folder = scratchFolder({ 'texts/ave.txt': 'Ave', 'other/big.txt': 'unwanted' });
  const identity = ['-c', 'user.name=Test', '-c', 'user.email=test@example.invalid', '-c', 'commit.gpgsign=false'];
  const git = (...args) => execFileSync('git', [...identity, ...args], { cwd: folder, encoding: 'utf8' }).trim();
  git('init', '--quiet');
  git('config', 'uploadpack.allowFilter', 'true');
  git('config', 'uploadpack.allowAnySHA1InWant', 'true');
  git('add', '.');
  git('commit', '--quiet', '-m', 'First');
  const pin = { repository: pathToFileURL(folder).href, commit: git('rev-parse', 'HEAD'), paths: ['/texts/*.txt'] };
  git('mv', 'texts/ave.txt', 'texts/salve.txt');
  git('commit', '--quiet', '-m', 'Second');
  return { folder, git, pin };
}

const fetchInto = (cache, pin) =>
  locateSources({ book: pin }, { chosen: undefined, mirror: NO_MIRROR, cache }, quietly);

describe('with no sources at hand', () => {
  it('fetches the pinned commit, not the latest', () => {
    const sources = fetchInto(scratchFolder(), localUpstream().pin);
    expect(readFileSync(join(sources, 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('fetches only the pinned paths', () => {
    expect(existsSync(join(fetchInto(scratchFolder(), localUpstream().pin), 'book/other'))).toBe(false);
  });

  it('needs no upstream the second time', () => {
    const { folder, pin } = localUpstream();
    const cache = fetchInto(scratchFolder(), pin);
    renameSync(join(folder, '.git'), join(folder, 'gone'));
    expect(existsSync(join(fetchInto(cache, pin), 'book/texts/ave.txt'))).toBe(true);
  });

  it('replaces the files when the pin moves', () => {
    const { git, pin } = localUpstream();
    const cache = fetchInto(scratchFolder(), pin);
    fetchInto(cache, { ...pin, commit: git('rev-parse', 'HEAD') });
    expect(['ave', 'salve'].map((name) => existsSync(join(cache, `book/texts/${name}.txt`)))).toEqual([false, true]);
  });

  it('starts afresh after a fetch that broke off between the commit and its files', () => {
    const { folder, git, pin } = localUpstream();
    const blob = git('rev-parse', `${pin.commit}:texts/ave.txt`);
    const object = join(folder, '.git/objects', blob.slice(0, 2), blob.slice(2));
    const cache = scratchFolder();

    renameSync(object, `${object}.away`);
    expect(() => fetchInto(cache, pin)).toThrow(SourcesUnreachable);
    expect(existsSync(join(cache, 'book'))).toBe(false);

    renameSync(`${object}.away`, object);
    expect(readFileSync(join(fetchInto(cache, pin), 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('trusts nothing that a killed fetch left behind', () => {
    const cache = scratchFolder({ 'book.partial/.git/index.lock': '', 'book.partial/texts/ave.txt': 'A' });
    expect(readFileSync(join(fetchInto(cache, localUpstream().pin), 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('says how to supply the sources when the upstream cannot be reached', () => {
    const pin = { repository: pathToFileURL(NO_MIRROR).href, commit: 'a'.repeat(40), paths: ['/*'] };
    expect(() => fetchInto(scratchFolder(), pin)).toThrow(/set HODIE_SOURCES/);
  });
});

describe('with sources at hand', () => {
  const locate = (chosen, mirror) => locateSources({ book: {} }, { chosen, mirror, cache: NO_MIRROR }, quietly);
  const withBook = () => scratchFolder({ 'book/ave.txt': 'Ave' });

  it('takes the chosen folder before the mirror', () => {
    const chosen = withBook();
    expect(locate(chosen, withBook())).toBe(chosen);
  });

  it('takes the mirror before fetching', () => {
    const mirror = withBook();
    expect(locate('', mirror)).toBe(mirror);
  });

  it('names the upstream that a chosen folder lacks', () => {
    expect(() => locate(scratchFolder(), withBook())).toThrow(/no folder named book/);
  });
});
