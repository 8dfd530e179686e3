import { expect, test } from 'vitest';

import { wrap } from '../lib/saved/format';
import { SLICE_TABLE } from '../stores/slice-table';
import { READABLE_VERSIONS } from './splash';

test.each(Object.entries(READABLE_VERSIONS))(
  'the splash reads %s as it is stored today',
  (name, version) => {
    expect(wrap(SLICE_TABLE[name], null).version).toBe(version);
  }
);
