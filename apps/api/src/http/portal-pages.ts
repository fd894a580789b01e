import path from 'node:path';
import express, { Router } from 'express';

export function createPortalPagesRouter(folder: string): Router {
  const router = Router();

  // Each asset has a hash of its content in its name.
  router.use(
    '/assets',
    express.static(path.join(folder, 'assets'), { immutable: true, maxAge: '1y' }),
  );
  router.use(express.static(folder, { index: false }));

  router.get('/{*page}', (request, response, next) => {
    // A browser names HTML. A probe accepts anything, and must get a 404 at a mistyped address.
    const isPage = request.accepts().includes('text/html') && !path.extname(request.path);
    if (isPage) response.vary('Accept').sendFile('index.html', { root: folder });
    else next();
  });

  return router;
}
