const { planRestore, restore } = require('@/lib/actions/backup-restore');
const { asFile } = require('../storage/sample');

/** Restores a backup's text, as its owner would. */
async function restoreInto({ store, actor }, text) {
  await restore(store, actor, await planRestore(store, actor, asFile(text)));
}

module.exports = { restoreInto };
