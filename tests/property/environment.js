const { runInContext } = require('node:vm');
const { TestEnvironment } = require('jest-environment-node');

/** Reading a global inside Jest's sandbox is slow. Reading a constant of the same name is not. */
module.exports = class QuickGlobalsEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    const names = 'Array, BigInt, Date, JSON, Map, Math, Number, Object, Promise, Set, String, Symbol';
    runInContext(`const { ${names} } = globalThis;`, this.getVmContext());
  }
};
