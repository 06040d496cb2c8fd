import { startPreview } from '../../scripts/browser/preview';

let started;
const pages = [];

beforeAll(async () => {
  started = await startPreview();
});
afterEach(() => Promise.all(pages.splice(0).map((page) => page.close())));
afterAll(() => started.close());

/** The preview, for one test file. Each test's pages are closed after it. */
export const preview = {
  origin: () => started.origin,
  async open(visit) {
    const page = await started.open(visit);
    pages.push(page);
    return page;
  },
};
