/** Short ways to write in the community and read it back. */
export const post = async (user, text = 'A post', rest = {}) =>
  (await user.post('/posts', { text, ...rest })).body;

export const comment = (user, { id }, text = 'A comment', rest = {}) =>
  user.post(`/posts/${id}/comments`, { text, ...rest });

export const thread = async (user, { id }) => (await user.get(`/posts/${id}`)).body;

export const listed = async (user, path = '/posts') => (await user.get(path)).body.items;

export const idsOf = (items) => items.map(({ id }) => id);
export const textsOf = (items) => items.map(({ text }) => text);

export const ANONYMOUS = { anonymous: true };
