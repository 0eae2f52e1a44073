const { readdirSync } = require('node:fs');
const path = require('node:path');

const IDS = { stays: 'stay-in', rooms: 'room-1', guests: 'guest-1' };

/** The address of every route in app/, with ids from the crowded hotel. */
const ROUTES = readdirSync(path.join(process.cwd(), 'app'), { recursive: true })
  .map((file) => file.split(path.sep).join('/'))
  .filter((file) => file.endsWith('.tsx') && !file.includes('_layout'))
  .map((file) =>
    `/${file}`
      .replace('/(tabs)', '')
      .replace(/(\/index)?\.tsx$/, '')
      .replace('+not-found', 'nowhere')
      .replace(/(\w+)\/\[id\]/, (_match, folder) => `${folder}/${IDS[folder]}`),
  )
  .map((route) => route || '/')
  .sort();

module.exports = { ROUTES };
