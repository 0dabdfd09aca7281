import { prepareServer, runServer } from '../../../scripts/server-stack';

import { loadTestSettings } from './stack';

const EXPORT_COMMAND = 'expo export --platform web --output-dir dist dev';
const SERVE_COMMAND = 'tsx test/e2e/support/serve-preview.ts';

loadTestSettings();
prepareServer(['--reset']);
runServer([{ name: 'preview', command: `${EXPORT_COMMAND} && ${SERVE_COMMAND}` }]);
