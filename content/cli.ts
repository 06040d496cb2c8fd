import { buildContent } from './build';
import { exitWithError } from './errors';

buildContent(console.log).catch(exitWithError);
