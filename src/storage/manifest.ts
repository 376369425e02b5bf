import {z} from 'zod';
import {ArchiveLoadError, parseStoredJson} from './loadError';

const versionSchema = z.object({_persist: z.object({version: z.int().min(1)})});

const manifestSchema = versionSchema.extend({
  settings: z.looseObject({}),
  /** Row counts by partition: `{"journal/2027-01": [500, 12]}` names chunks `journal/2027-01/0` and `/1`. */
  chunks: z.record(
    z.string().regex(/^[a-zA-Z]+(\/\d{4}-\d{2})?$/),
    z.array(z.int().min(1)),
  ),
});

export type Manifest = z.infer<typeof manifestSchema>;

export function parseManifest(
  key: string,
  value: string,
  supportedVersion: number,
): Manifest {
  const json = parseStoredJson(key, value);

  // A newer format may have another shape, so its version is checked before the rest.
  const version = versionSchema.safeParse(json).data?._persist.version;
  if (version !== undefined && version > supportedVersion) {
    throw new ArchiveLoadError(
      'newerVersion',
      `Archive has format version ${version}; expected at most ${supportedVersion}`,
    );
  }

  const result = manifestSchema.safeParse(json);
  if (!result.success) {
    throw new ArchiveLoadError(
      'damaged',
      `Manifest is malformed: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}
