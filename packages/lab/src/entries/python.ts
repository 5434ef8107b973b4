import { startPython } from '../python';
import { serveRuntime } from '../worker/serve';

serveRuntime(startPython);
