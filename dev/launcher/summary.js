import { styleText } from 'node:util';

import { FLEET } from '../seed/fleet.js';

export function printSummary({ previewUrl, dispatchUrl, metroUrl, phoneApiUrl }) {
  const usernames = FLEET.drivers.map(({ username, regionCode }) => `${username} (${regionCode})`);

  console.log(`
  ${styleText('bold', 'Curbline is running.')} Ctrl-C stops it.

  App in the browser   ${previewUrl}
  Test dispatch        ${dispatchUrl}
  App on a phone       ${metroUrl}  (enter it in the development build)
  API                  ${phoneApiUrl}  (X-API-Key: ${FLEET.dispatchApiKey})

  Usernames            ${usernames.join(', ')}
  Password             ${FLEET.password}

  Sign in, tap GO ONLINE, then offer yourself a trip from test dispatch. Mail is printed here.
`);
}
