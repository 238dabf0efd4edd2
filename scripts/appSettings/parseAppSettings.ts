import { z } from 'zod';

export class SettingsError extends Error {}

const blankOr = (pattern: RegExp, fault: string) =>
  z
    .string()
    .refine(value => value === '' || pattern.test(value), fault)
    .default('');

const googleClientId = blankOr(
  /^[\w-]+\.apps\.googleusercontent\.com$/,
  'must end in .apps.googleusercontent.com',
);

const settingsSchema = (isRelease: boolean) =>
  z.object({
    API_URL: z
      .string()
      .min(1, { error: 'is missing: give the address of the API', abort: true })
      .regex(/^https?:\/\/[\w.-]+(:\d+)?(\/[\w./-]*)?$/, {
        error: 'must be an address such as https://api.example.com',
        abort: true,
      })
      .refine(
        address => !isRelease || address.startsWith('https://'),
        'must start with https:// in a release build',
      )
      .prefault(''),
    MAPBOX_TOKEN: blankOr(
      /^pk\.[\w.-]+$/,
      'must be a public token, which starts with pk.',
    ),
    GOOGLE_WEB_CLIENT_ID: googleClientId,
    GOOGLE_IOS_CLIENT_ID: googleClientId,
    APPLE_SERVICES_ID: blankOr(/^[\w.-]+$/, 'must be like com.example.signin'),
    APPLE_RETURN_URL: blankOr(/^https:\/\/\S+$/, 'must be an https:// address'),
    APPLE_TEAM_ID: blankOr(/^[A-Z0-9]{10}$/, 'must be 10 capitals or digits'),
  });

export type AppSettings = z.infer<ReturnType<typeof settingsSchema>>;

// As react-native-config reads a line. Unlike Node, it takes a trailing "# note" as part of the value.
const SETTING = /^(?:export\s+)?(\w+)\s*=\s*(?:"(.*)"|'(.*)'|(.*?)\s*)$/;
const BLANK_OR_COMMENT = /^\s*(#|$)/;

/** Every line of the file ships inside the app, so a name that is not the app's is refused. */
export function parseAppSettings(text: string, isRelease: boolean) {
  const schema = settingsSchema(isRelease);
  const values: Record<string, string | undefined> = {};
  const faults: string[] = [];

  text.split('\n').forEach((line, index) => {
    const [, name, doubleQuoted, quoted, bare] = SETTING.exec(line) ?? [];
    if (name && Object.hasOwn(schema.shape, name)) {
      values[name] = doubleQuoted ?? quoted ?? bare;
    } else if (name) {
      faults.push(`${name} is not an app setting, and would ship in the app`);
    } else if (!BLANK_OR_COMMENT.test(line)) {
      faults.push(`line ${index + 1} is not NAME=value`);
    }
  });

  const { data, error } = schema.safeParse(values);
  for (const { path, message } of error?.issues ?? []) {
    faults.push(`${path.join()} ${message}`);
  }
  if (!data || faults.length > 0) {
    throw new SettingsError(`.env.app: ${faults.join('; ')}`);
  }
  return data;
}
