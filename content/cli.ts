import { buildContent } from './build';
import { ContentError } from './errors';

buildContent(console.log).catch((error: unknown) => {
  console.error(error instanceof ContentError ? `The content build failed.\n${error.message}` : error);
  process.exitCode = 1;
});
