import path from 'node:path';
import express, { Router } from 'express';

export function createPortalPagesRouter(folder: string): Router {
  const router = Router();

  // Each asset has a hash of its content in its name.
  router.use(
    '/assets',
    express.static(path.join(folder, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use(express.static(folder));

  router.get('/{*page}', (request, response, next) => {
    const isPage = request.accepts('html') && !path.extname(request.path);
    if (isPage) response.sendFile('index.html', { root: folder });
    else next();
  });

  return router;
}
