const Sequencer = require('@jest/test-sequencer').default;
const union = require('lodash/union');
const uniqBy = require('lodash/uniqBy');

const projectOf = (test) => test.context.config.displayName.name;

/** One test for each phone compiles the app while Node's tests run. Started together, every worker would compile it. */
module.exports = class extends Sequencer {
  sort(tests) {
    const slowestFirst = super.sort(tests);
    const onNode = slowestFirst.filter((test) => projectOf(test) === 'node');
    return union(uniqBy(slowestFirst, projectOf), onNode, slowestFirst);
  }
};
