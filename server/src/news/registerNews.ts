import {
  articlePageSchema,
  articleQuerySchema,
  articleSchema,
} from '@crypto-news/core/api/articles';
import { z } from 'zod';
import { notFound } from '../http/errors';
import type { Http } from '../http/http';
import type { Services } from '../services';
import { findArticle, readArticles } from './articlesQueries';
import { settleSamples } from './sampleArticles';

export async function registerNews(http: Http, services: Services) {
  const { db } = services;
  await settleSamples(services);

  http.get(
    '/articles',
    { schema: { querystring: articleQuerySchema, response: { 200: articlePageSchema } } },
    ({ query }) => readArticles(db, query),
  );

  http.get(
    '/articles/:id',
    { schema: { params: z.object({ id: z.uuid() }), response: { 200: articleSchema } } },
    async ({ params }) => {
      const article = await findArticle(db, params.id);
      if (!article) throw notFound('article');
      return article;
    },
  );
}
