/** Where browser tests find the API, its mail and its database. */
import { DEV_API_PORT, DEV_DATABASE, DEV_MAIL_PORT } from '../../dev/addresses';

const port = Number(process.env.PORT ?? 4173);

/** With E2E_BASE_URL set, the tests use a running `npm run dev` instead of serve.ts. */
export const STACK = process.env.E2E_BASE_URL
  ? { port: DEV_API_PORT, mailPort: DEV_MAIL_PORT, database: DEV_DATABASE }
  : { port, mailPort: port + 1, database: `majung_e2e_${port}` };

export const API_URL = `http://localhost:${STACK.port}`;
