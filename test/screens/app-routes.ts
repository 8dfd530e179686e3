import { readdirSync } from 'node:fs';

import { createElement } from 'react';

/** Every route under app/, each loaded when it is opened. */
export const APP = Object.fromEntries(
  readdirSync('app', { recursive: true })
    .filter((file) => file.endsWith('.tsx'))
    .map((file) => [
      file.replace('.tsx', ''),
      () => createElement(require(`../../app/${file}`).default),
    ])
);
