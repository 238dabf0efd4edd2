import {
  emailSchema,
  LANGUAGES,
  signInCodeSchema,
  type Session,
} from '@cheap-eats/domain';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { noContent } from '../../http/openApi.ts';
import { clientNetwork } from '../limits/index.ts';
import type { AuthOptions } from './AuthOptions.ts';
import { sendCode, signInWithCode } from './email/emailSignIn.ts';
import { signInWithProvider } from './providers/providerSignIn.ts';

const sessionSchema = z
  .object({
    token: z.string(),
    user: z.object({ id: z.uuid(), email: z.string().nullable() }),
  })
  .meta({ id: 'Session' }) satisfies z.ZodType<Session>;

export const signInRoutes: FastifyPluginAsyncZod<AuthOptions> = async (
  server,
  options,
) => {
  const { apple, google } = options.providers;

  server.get('/auth/providers', {
    schema: {
      summary: 'Which of Apple and Google are set up',
      response: { 200: z.object({ apple: z.boolean(), google: z.boolean() }) },
    },
    handler: () => ({ apple: !!apple, google: !!google }),
  });

  server.post('/auth/otp/request', {
    schema: {
      summary: 'Mail a sign-in code, whether or not the account exists',
      body: z.object({
        email: emailSchema,
        language: z.enum(LANGUAGES).default('en'),
      }),
      response: noContent,
    },
    async handler(request, reply) {
      const { email, language } = request.body;
      const network = clientNetwork(request);
      await sendCode(options, { email, network }, language);
      return reply.status(204).send();
    },
  });

  server.post('/auth/otp/verify', {
    schema: {
      summary: 'Sign in with a mailed code',
      body: z.object({ email: emailSchema, code: signInCodeSchema }),
      response: { 200: sessionSchema },
    },
    handler(request) {
      const { email, code } = request.body;
      const network = clientNetwork(request);
      return signInWithCode(options, { email, network }, code);
    },
  });

  server.post('/auth/apple', {
    schema: {
      summary: "Sign in with Apple's identity token",
      body: z.object({
        identityToken: z.string(),
        nonce: z
          .string()
          .describe('The raw nonce; the token holds its SHA-256'),
        authorizationCode: z.string().optional(),
        redirectUri: z
          .string()
          .optional()
          .describe("Only with a code from Apple's web flow"),
      }),
      response: { 200: sessionSchema },
    },
    handler: ({ body, log }) => signInWithProvider(options, 'apple', body, log),
  });

  server.post('/auth/google', {
    schema: {
      summary: "Sign in with Google's identity token",
      body: z.object({ identityToken: z.string() }),
      response: { 200: sessionSchema },
    },
    handler: ({ body, log }) =>
      signInWithProvider(options, 'google', body, log),
  });
};
