// Serves the browser preview, and prints its address once the first bundle is built.
const Metro = require('metro');

const HOST = '127.0.0.1';
const BUNDLE_PATH = '/dev/index.bundle?platform=web';

// Metro's own reporter prints a banner and the progress of every request.
const reporter = {
  update(event) {
    if (event.type === 'bundling_error') {
      console.error(event.error.message);
    }
  },
};

async function startServer() {
  const config = await Metro.loadConfig({
    config: require.resolve('./metro.config'),
  });
  const origin = `http://${HOST}:${config.server.port}`;
  await Metro.runServer({...config, reporter}, {host: HOST});
  console.log('Building the preview. The first build takes about a minute.');
  const response = await fetch(origin + BUNDLE_PATH);
  if (!response.ok) {
    throw new Error(`Bundle request failed with status ${response.status}`);
  }
  console.log(`Strikebook is running at ${origin}`);
}

startServer().catch(error => {
  console.error(error);
  process.exit(1);
});
