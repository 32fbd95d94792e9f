import { runDevApi } from './api/runDevApi';

await runDevApi();
