import accounts from '../dev/accounts.json';

import { loadSettings, prepareServer, runServer } from './server-stack';

loadSettings();
prepareServer();

console.log('Preview: http://localhost:8081');
for (const { email, password } of accounts) {
    console.log(`Test login: ${email} / ${password}`);
}

// A phone must reach Metro on the same interfaces as the API.
const metroHost = process.env.API_HOST === '0.0.0.0' ? 'lan' : 'localhost';
runServer([{ name: 'metro', command: `expo start dev --dev-client --host ${metroHost}` }]);
