import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { type Environment, parseSettings } from '../../core/settings';

/** A setting that is the path of a file, which `parseContent` must accept. */
function defineFileSetting<Content>(parseContent: (bytes: Buffer) => Content): z.ZodType<Content, string> {
  return z.string().transform((path, context) => {
    try {
      return parseContent(readFileSync(path));
    } catch {
      context.addIssue(`File ${path} is missing, unreadable or in the wrong format`);
      return z.NEVER;
    }
  });
}

const appStoreSettings = z.object({
  APP_STORE_BUNDLE_ID: z.string(),
  APP_STORE_APP_ID: z.coerce.number().int().positive(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_KEY_FILE: defineFileSetting((bytes) =>
    createPrivateKey(bytes).export({ type: 'pkcs8', format: 'pem' }).toString(),
  ),
  APP_STORE_ROOT_CERTIFICATE_FILE: defineFileSetting((bytes) => new X509Certificate(bytes).raw),
});
export type AppStoreSettings = z.output<typeof appStoreSettings>;

const serviceAccount = z.object({ client_email: z.string(), private_key: z.string() });

const googlePlaySettings = z.object({
  GOOGLE_PLAY_PACKAGE_NAME: z.string(),
  GOOGLE_PLAY_KEY_FILE: defineFileSetting((bytes) => serviceAccount.parse(JSON.parse(bytes.toString()))),
  GOOGLE_PLAY_NOTICE_SENDER: z.email(),
  GOOGLE_PLAY_NOTICE_AUDIENCE: z.string(),
});
export type GooglePlaySettings = z.output<typeof googlePlaySettings>;

/** Returns undefined when no setting of the group is set. A partly set group aborts start-up. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseSettings(schema, environment) : undefined;
}

export function readStoreSettings(environment: Environment): {
  appStore?: AppStoreSettings;
  googlePlay?: GooglePlaySettings;
} {
  return {
    appStore: parseOptionalGroup(appStoreSettings, environment),
    googlePlay: parseOptionalGroup(googlePlaySettings, environment),
  };
}
