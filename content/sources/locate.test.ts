import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, renameSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { scratchFolder } from '../../test/scratchFolder';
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

async function fetchInto(cache, pin) {
  await locateSources({ book: pin }, { chosen: undefined, mirror: NO_MIRROR, cache }, quietly);
  return cache;
}

describe('with no sources at hand', () => {
  it('fetches the pinned commit, not the latest', async () => {
    const sources = await fetchInto(scratchFolder(), localUpstream().pin);
    expect(readFileSync(join(sources, 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('fetches only the pinned paths', async () => {
    expect(existsSync(join(await fetchInto(scratchFolder(), localUpstream().pin), 'book/other'))).toBe(false);
  });

  it('needs no upstream the second time', async () => {
    const { folder, pin } = localUpstream();
    const cache = await fetchInto(scratchFolder(), pin);
    renameSync(join(folder, '.git'), join(folder, 'gone'));
    expect(existsSync(join(await fetchInto(cache, pin), 'book/texts/ave.txt'))).toBe(true);
  });

  it('replaces the files when the pin moves', async () => {
    const { git, pin } = localUpstream();
    const cache = await fetchInto(scratchFolder(), pin);
    await fetchInto(cache, { ...pin, commit: git('rev-parse', 'HEAD') });
    expect(['ave', 'salve'].map((name) => existsSync(join(cache, `book/texts/${name}.txt`)))).toEqual([false, true]);
  });

  it('starts afresh after a fetch that broke off between the commit and its files', async () => {
    const { folder, git, pin } = localUpstream();
    const blob = git('rev-parse', `${pin.commit}:texts/ave.txt`);
    const object = join(folder, '.git/objects', blob.slice(0, 2), blob.slice(2));
    const cache = scratchFolder();

    renameSync(object, `${object}.away`);
    await fetchInto(cache, pin);
    expect(existsSync(join(cache, 'book'))).toBe(false);

    renameSync(`${object}.away`, object);
    expect(readFileSync(join(await fetchInto(cache, pin), 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('trusts nothing that a killed fetch left behind', async () => {
    const cache = scratchFolder({ 'book.partial/.git/index.lock': '', 'book.partial/texts/ave.txt': 'A' });
    expect(readFileSync(join(await fetchInto(cache, localUpstream().pin), 'book/texts/ave.txt'), 'utf8')).toBe('Ave');
  });

  it('goes on without an upstream that cannot be reached, and says which', async () => {
    const lost = { repository: pathToFileURL(NO_MIRROR).href, commit: 'a'.repeat(40), paths: ['/*'] };
    const report = jest.fn();
    const places = { chosen: undefined, mirror: NO_MIRROR, cache: scratchFolder() };
    expect(Object.keys(await locateSources({ lost, book: localUpstream().pin }, places, report))).toEqual(['book']);
    expect(report).toHaveBeenCalledWith(expect.stringContaining('Could not get lost'));
  });
});

describe('with sources at hand', () => {
  const locate = (chosen, mirror) => locateSources({ book: {} }, { chosen, mirror, cache: NO_MIRROR }, quietly);
  const withBook = () => scratchFolder({ 'book/ave.txt': 'Ave' });

  it('takes the chosen folder before the mirror', async () => {
    const chosen = withBook();
    expect(await locate(chosen, withBook())).toEqual({ book: join(chosen, 'book') });
  });

  it('takes the mirror before fetching', async () => {
    const mirror = withBook();
    expect(await locate('', mirror)).toEqual({ book: join(mirror, 'book') });
  });

  it('looks nowhere else for an upstream that the chosen folder lacks', async () => {
    expect(await locate(scratchFolder(), withBook())).toEqual({});
  });
});
