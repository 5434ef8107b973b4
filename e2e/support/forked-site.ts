// Serves the API to the process that forked this one, until that one lets go.
import publishOnce from './publish-once';
import { startSite } from './site';

const dropPublished = await publishOnce();
const site = await startSite();
await dropPublished();
process.once('disconnect', () => void site.close());
process.send!(site.url);
