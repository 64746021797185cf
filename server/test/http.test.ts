import { describe, expect } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/routes/openApi.js';
import { DEADLINE } from './support/fixtures.js';
import { uploadAvatar } from './support/testImage.js';
import { it } from './support/testServer.js';

it('has an up-to-date openapi.json', () => {
  expect(createOpenApiDocument()).toEqual(committedDocument);
});

describe('invalid requests', () => {
  it.for([
    ['truncated JSON', '{"cursors":', {}],
    ['an empty body', '', {}],
    ['an array', '[]', {}],
    ['deep nesting', '['.repeat(50_000) + ']'.repeat(50_000), {}],
    ['a negative cursor', '{"cursors":{"a":-1},"changes":[]}', {}],
    ['an unsafe integer cursor', '{"cursors":{"a":1e30},"changes":[]}', {}],
    ['501 changes', JSON.stringify({ cursors: {}, changes: Array(501).fill({}) }), {}],
    ['another content type', '{}', { 'Content-Type': 'text/plain' }],
    ['an unknown charset', '{}', { 'Content-Type': 'application/json; charset=unknown' }],
    ['invalid gzip', '{}', { 'Content-Encoding': 'gzip' }],
  ] as const)('returns validation_error for %s', async ([, body, headers], { server }) => {
    const { http } = await server.signIn();

    const response = await http.post('/sync').type('json').set(headers).send(body).expect(400);

    expect(response.body.error.code).toBe('validation_error');
  });

  it('names the invalid field in details', async ({ server }) => {
    const response = await server.requestCode('a\0@example.com').expect(400);

    expect(response.body.error.details).toMatchObject([{ path: 'email' }]);
  });

  it('returns payload_too_large for a push over 2 MB', async ({ server }) => {
    const { http } = await server.signIn();

    const response = await http
      .post('/sync')
      .send({ cursors: {}, changes: ['x'.repeat(2 ** 21)] })
      .expect(413);

    expect(response.body.error.code).toBe('payload_too_large');
  });

  it.for(['/unknown', '/%E0%A4%A'])('returns not_found for %s', async (path, { server }) => {
    const response = await server.http.get(path).expect(404);

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('logs', () => {
  it('hold no token, code, email or record text', async ({ server }) => {
    const client = await server.signIn();
    await client.postSync([client.createChange('deadline', DEADLINE)]);

    const log = server.logLines.join('');

    expect(log).toContain('"path":"/sync"');
    for (const secret of [client.token, client.account.email, DEADLINE.title])
      expect(log).not.toContain(secret);
    expect(log).not.toContain(`"${server.readLoginCode(client.account.email)}`);
  });

  it('hold no avatar URL, which grants access to the image', async ({ server }) => {
    const url = await uploadAvatar(await server.signIn());

    await server.http.get(url).expect(200);

    expect(server.logLines.join('')).toContain('"path":"/media/{id}"');
    expect(server.logLines.join('')).not.toContain(url);
  });

  it('hold no parameter of a statement that PostgreSQL rejects', async ({ server }) => {
    const { http } = await server.signIn();
    await server.pool.query(
      "alter table accounts add constraint test_check check (display_name <> 'Private name')",
    );

    const response = await http.patch('/account').send({ displayName: 'Private name' }).expect(500);

    expect(response.body.error.code).toBe('internal_error');
    expect(server.logLines.join('')).toContain('test_check');
    expect(server.logLines.join('')).not.toContain('Private name');
  });
});
