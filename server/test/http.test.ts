import { describe, expect } from 'vitest';
import committedDocument from '../openapi.json' with { type: 'json' };
import { createOpenApiDocument } from '../src/routes/openApi.js';
import { createObjectWithKeys, createTestEmail, DEADLINE } from './support/fixtures.js';
import { uploadAvatar } from './support/testImage.js';
import { it, type TestServer } from './support/testServer.js';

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
    [
      'a charset other than UTF-8',
      '{"cursors":{},"changes":[]}',
      { 'Content-Type': 'application/json; charset=utf-7' },
    ],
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

  it('names the limit that a cursors object exceeds', async ({ server }) => {
    const { http } = await server.signIn();
    const cursors = createObjectWithKeys(100_000);

    const response = await http.post('/sync').send({ cursors, changes: [] }).expect(400);

    expect(response.body.error).toEqual({
      code: 'validation_error',
      message: expect.stringContaining('object exceeds 64 members'),
    });
  });

  it('returns payload_too_large for a push over 2 MB', async ({ server }) => {
    const { http } = await server.signIn();

    const response = await http
      .post('/sync')
      .send({ cursors: {}, changes: ['x'.repeat(2 ** 21)] })
      .expect(413);

    expect(response.body.error).toEqual({
      code: 'payload_too_large',
      message: 'Request body exceeds 2097152 bytes',
    });
  });

  it.for(['/unknown', '/%E0%A4%A'])('returns not_found for %s', async (path, { server }) => {
    const response = await server.http.get(path).expect(404);

    expect(response.body.error.code).toBe('not_found');
  });
});

describe('account rate limit', () => {
  it('counts the requests of every session', async ({ startServer }) => {
    const server = await startServer({ accountRateLimit: 1 });
    const client = await server.signIn();
    const secondClient = await server.signIn(client.account.email);
    await client.postSync();

    const response = await secondClient.http.get('/account').expect(429);

    expect(response.body.error.code).toBe('rate_limited');
  });

  it('does not limit another account on the same IP address', async ({ startServer }) => {
    const server = await startServer({ accountRateLimit: 1 });
    const [client, otherClient] = [await server.signIn(), await server.signIn()];

    await client.postSync();

    await otherClient.http.get('/account').expect(200);
  });
});

describe('logs', () => {
  it('hold the error code of a refused request', async ({ server }) => {
    await server.verifyCode(createTestEmail(), '123456').expect(400);

    expect(server.logLines.join('')).toContain('"errorCode":"invalid_code"');
  });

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
});

describe('a statement that PostgreSQL rejects', () => {
  async function violateConstraint(server: TestServer) {
    const { http } = await server.signIn();
    await server.pool.query(`alter table accounts
      drop constraint if exists test_check,
      add constraint test_check check (display_name <> 'Private name')`);
    return http.patch('/account').send({ displayName: 'Private name' }).expect(500);
  }

  it('returns internal_error without its cause', async ({ server }) => {
    const response = await violateConstraint(server);

    expect(response.body.error).toEqual({
      code: 'internal_error',
      message: 'Internal server error',
    });
  });

  it('is logged without its parameters', async ({ server }) => {
    await violateConstraint(server);

    expect(server.logLines.join('')).toContain('test_check');
    expect(server.logLines.join('')).not.toContain('Private name');
  });
});
