// The unit of the server benchmark: a bare Express route that runs one indexed SELECT.
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import pg from 'pg';

const pool = new pg.Pool({ connectionString: process.env.DATABASE_URL });
const app = express();

app.get('/accounts/:id', async (request, response) => {
  const { rows } = await pool.query('select * from accounts where id = $1', [request.params.id]);
  response.json(rows[0]);
});

const server = app.listen(0, '127.0.0.1');
await once(server, 'listening');
console.log(JSON.stringify({ port: (server.address() as AddressInfo).port }));
